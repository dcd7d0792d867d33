export { CalendarStyleScreen as default } from '@/components/settings/CalendarStyleScreen';
