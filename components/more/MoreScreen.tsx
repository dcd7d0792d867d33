import { Screen, ScreenHeader } from '@/components/ui/Screen';

export function MoreScreen() {
  return <Screen header={<ScreenHeader title="MoreScreen" />}>{null}</Screen>;
}
