import { View } from 'react-native';

import { Gradient } from '@/components/ui/Gradient';
import { Text } from '@/components/ui/Text';
import { MONOGRAM_GRADIENTS } from '@/lib/theme/colors';

function selectGradient(seed: string): readonly [string, string] {
  let hash = 0;
  for (let index = 0; index < seed.length; index += 1)
    hash = (hash * 31 + seed.charCodeAt(index)) % 65_521;
  return MONOGRAM_GRADIENTS[hash % MONOGRAM_GRADIENTS.length] ?? MONOGRAM_GRADIENTS[0];
}

type MonogramProps = {
  /** Selects the colour, so that an entry has the same one in every list and language. */
  seed: string;
  text: string;
};

export function Monogram({ seed, text }: MonogramProps) {
  return (
    <View aria-hidden className="h-11 w-11 justify-center overflow-hidden rounded-xl">
      <Gradient colors={selectGradient(seed)} />
      <Text
        size="cell"
        weight="semibold"
        color="heroForeground"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {text}
      </Text>
    </View>
  );
}
