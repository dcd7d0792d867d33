export { StackLayout as default } from '@/components/shell/StackLayout';
