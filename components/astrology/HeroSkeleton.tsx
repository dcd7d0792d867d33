import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';

export function HeroSkeleton() {
  return (
    <Skeleton>
      <View className="h-28 rounded-hero bg-border" />
    </Skeleton>
  );
}
