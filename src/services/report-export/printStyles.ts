import { getLocales } from 'expo-localization';
import { getPaperSize, type PaperSize } from '@/domain/report';
import type { PdfFont } from './ReportExporter';

export const PAGE_MARGIN_PT = 40;

export function getDevicePaperSize(): PaperSize {
  return getPaperSize(getLocales()[0].regionCode);
}

export function createPageRule({ widthPt, heightPt }: PaperSize): string {
  return `@page { size: ${widthPt}pt ${heightPt}pt; margin: ${PAGE_MARGIN_PT}pt; }`;
}

/** Returns `@font-face` rules with data URIs, so that rendering the document fetches nothing. */
export function createFontFaceRules(
  fonts: readonly PdfFont[],
  readAssetAsBase64: (assetId: number) => Promise<string>,
): Promise<string[]> {
  return Promise.all(
    fonts.map(
      async ({ family, weight, assetId }) => `@font-face {
        font-family: ${family};
        font-weight: ${weight};
        font-display: swap;
        src: url(data:font/ttf;base64,${await readAssetAsBase64(assetId)});
      }`,
    ),
  );
}

/** Appends `rules` to the head of the document `html`. */
export function appendStyleRules(html: string, rules: readonly string[]): string {
  return html.replace('</head>', `<style>${rules.join('\n')}</style></head>`);
}
