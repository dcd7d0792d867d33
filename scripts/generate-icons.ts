/** Renders the app icons, the splash image and the store graphics from the logo's shapes. */
import { chromium } from '@playwright/test';

import { LOGO_SHAPES } from '@/components/artwork/logo-shapes';
import { getColors } from '@/lib/theme/colors';

import { findChromium } from './lib/find-chromium';

type ImageSpec = {
  path: string;
  width: number;
  height?: number;
  /** The logo's size as a fraction of the image's height. */
  logoScale: number;
  hasBackground?: boolean;
  isMonochrome?: boolean;
};

// Android crops an adaptive icon and a splash icon to a circle of two thirds of the image.
const IMAGES: ImageSpec[] = [
  { path: 'assets/icon.png', width: 1024, logoScale: 1, hasBackground: true },
  { path: 'assets/adaptive-icon.png', width: 1024, logoScale: 0.66 },
  { path: 'assets/monochrome-icon.png', width: 1024, logoScale: 0.66, isMonochrome: true },
  { path: 'assets/splash-icon.png', width: 1024, logoScale: 0.75 },
  { path: 'assets/notification-icon.png', width: 96, logoScale: 1.25, isMonochrome: true },
  { path: 'store/assets/play-icon.png', width: 512, logoScale: 1, hasBackground: true },
  {
    path: 'store/assets/feature-graphic.png',
    width: 1024,
    height: 500,
    logoScale: 1,
    hasBackground: true,
  },
];

function buildPage({ logoScale, hasBackground, isMonochrome }: ImageSpec): string {
  const { primary, heroForeground, heroStart, heroEnd } = getColors('marigold-maroon', 'light');
  const sunColor = isMonochrome ? 'white' : primary;
  const horizonColor = isMonochrome ? 'white' : heroForeground;
  const background = hasBackground ? `linear-gradient(135deg, ${heroStart}, ${heroEnd})` : 'none';
  return `
    <body style="margin: 0; height: 100vh; display: flex; align-items: center; justify-content: center; overflow: hidden; background: ${background}">
      <svg viewBox="0 3 100 100" style="flex: none; height: ${100 * logoScale}vh">
        <path d="${LOGO_SHAPES.sun}" fill="${sunColor}" />
        <g fill="none" stroke="${sunColor}" stroke-width="${LOGO_SHAPES.strokeWidth}" stroke-linecap="round">
          <path d="${LOGO_SHAPES.innerWave}" />
          <path d="${LOGO_SHAPES.outerWave}" opacity="${LOGO_SHAPES.outerWaveOpacity}" />
          <path d="${LOGO_SHAPES.horizon}" stroke="${horizonColor}" />
        </g>
      </svg>
    </body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setViewportSize({ width: image.width, height: image.height ?? image.width });
    await page.setContent(buildPage(image));
    await page.screenshot({ path: image.path, omitBackground: !image.hasBackground });
  }
  await browser.close();
}

void generateIcons();
