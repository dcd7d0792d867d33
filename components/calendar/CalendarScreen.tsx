import { Screen, ScreenHeader } from '@/components/ui/Screen';

export function CalendarScreen() {
  return <Screen header={<ScreenHeader title="CalendarScreen" />}>{null}</Screen>;
}
