import { clsx } from 'clsx';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Language } from '@/lib/i18n/languages';
import { useDirection, useLanguage } from '@/lib/i18n/use-language';
import type { ColorToken } from '@/lib/theme/colors';
import {
  type FontWeight,
  getFontFamily,
  getLineHeight,
  selectScript,
  TEXT_SIZES,
  type TextSize,
} from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/use-colors';

// React Native mirrors `left` and `right` in a right-to-left layout.
const ALIGN_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };

type TextProps = Omit<NativeTextProps, 'children' | 'style'> & {
  children: string | number;
  size?: TextSize;
  weight?: FontWeight;
  color?: ColorToken;
  align?: keyof typeof ALIGN_CLASSES;
  /** Selects the font when the text is not in the app's language. */
  language?: Language;
};

export function Text({
  children,
  size = 'body',
  weight = 'regular',
  color = 'foreground',
  align = 'start',
  language,
  className,
  'aria-live': liveRegion,
  ...nativeProps
}: TextProps) {
  const appLanguage = useLanguage();
  const direction = useDirection();
  const colors = useColors();
  const script = selectScript(language ?? appLanguage, String(children));
  const { fontSize, maxScale } = TEXT_SIZES[size];

  return (
    <NativeText
      {...nativeProps}
      // React Native maps `aria-live` on a View, but not on a Text.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      maxFontSizeMultiplier={maxScale}
      // Nastaliq glyphs overhang their advance width.
      className={clsx(ALIGN_CLASSES[align], script === 'nastaliq' && 'px-0.5', className)}
      style={{
        color: colors[color],
        fontFamily: getFontFamily(script, weight),
        fontSize,
        lineHeight: getLineHeight(script, fontSize),
        writingDirection: direction,
      }}
    >
      {children}
    </NativeText>
  );
}
