import Aquarius from 'lucide-react-native/icons/zodiac-aquarius';
import Aries from 'lucide-react-native/icons/zodiac-aries';
import Cancer from 'lucide-react-native/icons/zodiac-cancer';
import Capricorn from 'lucide-react-native/icons/zodiac-capricorn';
import Gemini from 'lucide-react-native/icons/zodiac-gemini';
import Leo from 'lucide-react-native/icons/zodiac-leo';
import Libra from 'lucide-react-native/icons/zodiac-libra';
import Pisces from 'lucide-react-native/icons/zodiac-pisces';
import Sagittarius from 'lucide-react-native/icons/zodiac-sagittarius';
import Scorpio from 'lucide-react-native/icons/zodiac-scorpio';
import Taurus from 'lucide-react-native/icons/zodiac-taurus';
import Virgo from 'lucide-react-native/icons/zodiac-virgo';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { Icon } from '@/components/ui/Icon';
import type { ColorToken } from '@/lib/theme/colors';

const RASHI_ICONS = [
  Aries,
  Taurus,
  Gemini,
  Cancer,
  Leo,
  Virgo,
  Libra,
  Scorpio,
  Sagittarius,
  Capricorn,
  Aquarius,
  Pisces,
];

export const RASHIS = RASHI_ICONS.map((_, rashi) => rashi);

type RashiIconProps = {
  /** `null` draws stars, for a rashi that is not known. */
  rashi: number | null;
  size: number;
  color: ColorToken;
};

export function RashiIcon({ rashi, size, color }: RashiIconProps) {
  const icon = rashi === null ? undefined : RASHI_ICONS[rashi];
  return <Icon icon={icon ?? Sparkles} size={size} color={color} />;
}
