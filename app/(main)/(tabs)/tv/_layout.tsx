export { StackLayout as default } from '@/components/shell/StackLayout';

// A link to a channel keeps the list beneath it in the stack.
export const unstable_settings = { anchor: 'index' };
