import { View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionTitle';

type ListSectionTitleProps = { isFirst: boolean; children: string };

/** A section title with its own spacing, for a virtualised list, which has no gap between rows. */
export function ListSectionTitle({ isFirst, children }: ListSectionTitleProps) {
  return (
    <View className={isFirst ? 'pb-2' : 'pb-2 pt-3'}>
      <SectionTitle>{children}</SectionTitle>
    </View>
  );
}
