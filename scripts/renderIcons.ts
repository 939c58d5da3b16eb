/* Renders the app's mark to the icon and splash files in assets/icons. */
import { chromium } from '@playwright/test';
import { APP_MARK } from '@/components/appMarkGeometry';
import { categoryColors, darkColors, lightColors } from '@/design-system/tokens/colors';
import { findChromiumPath } from './findChromiumPath';

interface IconOptions {
  size: number;
  /** The mark's width as a fraction of `size`. */
  markScale: number;
  needleColor: string;
  /** Replaces the three arc colours. */
  arcColor?: string;
  /** Transparent if left out. */
  backgroundColor?: string;
}

const OUTPUT_DIRECTORY = 'assets/icons';
const WHITE = lightColors.onPrimary;

/** Android masks an adaptive icon to a circle of 61% of its size. */
const ADAPTIVE_SCALE = 0.5;

const ICONS: Record<string, IconOptions> = {
  icon: {
    size: 1024,
    markScale: 0.74,
    needleColor: lightColors.background,
    backgroundColor: lightColors.primary,
  },
  'adaptive-foreground': {
    size: 1024,
    markScale: ADAPTIVE_SCALE,
    needleColor: lightColors.background,
  },
  'adaptive-monochrome': {
    size: 1024,
    markScale: ADAPTIVE_SCALE,
    needleColor: WHITE,
    arcColor: WHITE,
  },
  notification: { size: 96, markScale: 0.95, needleColor: WHITE, arcColor: WHITE },
  'splash-light': { size: 1024, markScale: 0.8, needleColor: lightColors.primary },
  'splash-dark': { size: 1024, markScale: 0.8, needleColor: darkColors.primary },
};

function createIconHtml({
  markScale,
  needleColor,
  arcColor,
  backgroundColor,
}: IconOptions): string {
  const { width, height, arcs, arcStrokeWidth, needle, pivot } = APP_MARK;
  const arcPaths = arcs.map(
    ({ path, color }) => `<path d="${path}" stroke="${arcColor ?? categoryColors[color].fill}"/>`,
  );
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${backgroundColor ?? 'none'}">
    <svg width="${markScale * 100}%" viewBox="0 0 ${width} ${height}" fill="none" stroke-linecap="round" stroke-width="${arcStrokeWidth}">
      ${arcPaths.join('')}
      <path d="${needle.path}" stroke="${needleColor}" stroke-width="${needle.strokeWidth}"/>
      <circle cx="${pivot.cx}" cy="${pivot.cy}" r="${pivot.r}" fill="${needleColor}"/>
    </svg></body>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  for (const [name, options] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: options.size, height: options.size } });
    await page.setContent(createIconHtml(options));
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.png`,
      omitBackground: !options.backgroundColor,
    });
  }
  await browser.close();
}

void renderIcons();
