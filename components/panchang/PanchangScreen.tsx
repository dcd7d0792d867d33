import { Screen, ScreenHeader } from '@/components/ui/Screen';

export function PanchangScreen() {
  return <Screen header={<ScreenHeader title="PanchangScreen" />}>{null}</Screen>;
}
