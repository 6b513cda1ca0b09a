/** Usage: npm run artwork. Renders the app's icons and splash image to assets/images. */
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { LOGO_VIEW_BOX_SIZE } from '../../src/constants/logoArtwork';
import { getChromiumLaunchOptions } from '../runtime/chromium';
import { renderLogo, renderSilhouette, renderSky, renderWordmark } from './svgElements';

interface ImageDefinition {
  fileName: string;
  sizePx: number;
  elements: string[];
}

const OUTPUT_DIRECTORY = join(__dirname, '../../assets/images');
const FONT_PATH = require.resolve('@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf');

/** Android launchers may mask everything outside a central circle of 66/108 of the icon's width. */
const ADAPTIVE_SCALE = 0.58;

const IMAGES: ImageDefinition[] = [
  { fileName: 'icon.png', sizePx: 1024, elements: [renderSky(0), renderLogo(0.82)] },
  { fileName: 'adaptive-icon.png', sizePx: 1024, elements: [renderLogo(ADAPTIVE_SCALE)] },
  { fileName: 'monochrome-icon.png', sizePx: 1024, elements: [renderSilhouette(ADAPTIVE_SCALE)] },
  // Android 12 and later mask the splash image to a central circle of 2/3 of its width.
  {
    fileName: 'splash-icon.png',
    sizePx: 1024,
    elements: [renderLogo(0.44, 208), renderWordmark(372)],
  },
  { fileName: 'notification-icon.png', sizePx: 96, elements: [renderSilhouette(1)] },
  { fileName: 'favicon.png', sizePx: 96, elements: [renderSky(112), renderLogo(0.92)] },
];

function renderDocument({ elements }: ImageDefinition): string {
  const fontUrl = `data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}`;
  return `
    <style>
      @font-face { font-family: Nunito; src: url(${fontUrl}); }
      body { margin: 0; }
      svg { display: block; }
    </style>
    <svg viewBox="0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}">${elements.join('')}</svg>`;
}

async function writeImages(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
      await page.setContent(renderDocument(image));
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, image.fileName), omitBackground: true });
      console.log(`Wrote ${image.fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void writeImages();
