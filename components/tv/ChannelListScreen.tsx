import { Screen, ScreenHeader } from '@/components/ui/Screen';

export function ChannelListScreen() {
  return <Screen header={<ScreenHeader title="ChannelListScreen" />}>{null}</Screen>;
}
