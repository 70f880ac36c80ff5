/** Draws the app icon, the splash image and the notification icon from the logo's paths. */
import { chromium } from '@playwright/test';

import { logoShapes } from '@/constants/logo';
import { darkTheme } from '@/constants/theme';

import { getChromiumLaunchOptions } from './toolchain';

interface IconImage {
  fileName: string;
  sizePx: number;
  /** The logo's box as a fraction of the image. */
  logoScale: number;
  hasBackground: boolean;
}

const OUTPUT_DIRECTORY = 'assets/images';

const ICON_IMAGES: IconImage[] = [
  { fileName: 'icon.png', sizePx: 1024, logoScale: 0.8, hasBackground: true },
  // A launcher may mask everything outside the central 61% of an adaptive icon.
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoScale: 0.56, hasBackground: false },
  { fileName: 'splash-icon.png', sizePx: 1024, logoScale: 0.7, hasBackground: false },
  { fileName: 'notification-icon.png', sizePx: 96, logoScale: 1.1, hasBackground: false },
];

function drawIcon({ logoScale, hasBackground }: IconImage): string {
  const { colors, gradients } = darkTheme;
  const background = hasBackground ? `linear-gradient(135deg, ${gradients.centerTab.join(', ')})` : 'none';
  return `
    <body style="margin: 0; height: 100vh; overflow: hidden; background: ${background}">
      <svg viewBox="0 0 100 100" style="scale: ${logoScale}; color: ${colors.onBrand}">
        <path d="${logoShapes.pinPath}" fill="currentColor" fill-rule="evenodd" />
        <path d="${logoShapes.roadPath}" fill="none" stroke="currentColor" stroke-width="${logoShapes.roadWidth}"
          stroke-linecap="round" />
      </svg>
    </body>`;
}

async function main(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const image of ICON_IMAGES) {
    const page = await browser.newPage({ viewport: { width: image.sizePx, height: image.sizePx } });
    await page.setContent(drawIcon(image));
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${image.fileName}`, omitBackground: !image.hasBackground });
  }
  await browser.close();
}

void main();
