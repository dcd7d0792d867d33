import { TEXT_SIZES } from '@/lib/theme/typography';

/**
 * Adds the style sheet that makes a browser lay text out as a phone does: `left` and `right`
 * follow the writing direction, a word wider than its box breaks, and each text size grows with `fontScale` up to its limit.
 */
export function emulatePhoneText(fontScale: number): void {
  const scaleRules = Object.values(TEXT_SIZES).map(
    ({ fontSize, maxScale }) =>
      `[style*="font-size: ${fontSize}px"] { zoom: ${Math.min(fontScale, maxScale)}; }`,
  );
  const styleElement = document.createElement('style');
  styleElement.textContent = `
    .text-left[style*="direction: rtl"] { text-align: right !important; }
    .text-right[style*="direction: rtl"] { text-align: left !important; }
    [dir='auto'] { min-width: 0; overflow-wrap: anywhere; }
    input { outline: none; }
    * { scrollbar-width: none; }
    ${scaleRules.join('\n')}
  `;
  document.head.append(styleElement);
}
