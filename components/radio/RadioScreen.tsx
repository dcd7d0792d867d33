import { Screen, ScreenHeader } from '@/components/ui/Screen';

export function RadioScreen() {
  return <Screen header={<ScreenHeader title="RadioScreen" />}>{null}</Screen>;
}
