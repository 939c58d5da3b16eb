import { fontAssets, lightColors as colors } from '@/design-system';
import type { PdfFont } from '@/services/report-export/ReportExporter';

const FONT_FAMILY = 'Nunito';

export const REPORT_FONTS: readonly PdfFont[] = [
  { family: FONT_FAMILY, weight: 600, assetId: fontAssets.Nunito_600SemiBold },
  { family: FONT_FAMILY, weight: 800, assetId: fontAssets.Nunito_800ExtraBold },
];

/**
 * The width of A4 inside its margins. WebKit would print 7% larger than Chromium, and this width
 * makes it scale the page down to match.
 */
const MIN_BODY_WIDTH_PX = 686;

/** No text has a fixed height, and the body fills the page, so the layout fits A4 and US Letter. */
export const REPORT_STYLESHEET = `
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    min-width: ${MIN_BODY_WIDTH_PX}px;
    color: ${colors.textPrimary};
    font: 600 13px/1.4 ${FONT_FAMILY}, sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
  }
  body > * + *, .closing > * + * { margin-top: 18px; }
  h1, h2, h3, strong, th, li, .field-label { font-weight: 800; }
  table, article, li, footer, .statistics, .comparison, .callout, .section-start, .closing {
    break-inside: avoid;
  }
  bdi { white-space: pre-wrap; }
  .paragraph bdi { display: block; unicode-bidi: plaintext; }
  .field-label { color: ${colors.textSecondary}; }
  .overline {
    color: ${colors.textSecondary};
    font-size: 10.5px;
    font-weight: 800;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }

  header { display: flex; align-items: flex-start; justify-content: space-between; gap: 24px; }
  header .overline { color: ${colors.primary}; font-size: 12px; }
  h1 { margin: 3px 0; font-size: 29px; line-height: 1.2; letter-spacing: -0.4px; }
  .details { color: ${colors.textSecondary}; font-size: 14.5px; }
  .details span + span::before { content: ' · '; }
  .app-mark { flex: none; width: 72px; margin-top: 16px; }

  .columns { display: flex; gap: 12px; }
  .callout { flex: 1; padding: 12px 16px; border-radius: 16px; }
  .callout h2 { margin-bottom: 2px; }

  .statistics { display: flex; color: ${colors.textSecondary}; text-align: center; }
  .statistics p { flex: 1; }
  .statistics strong { display: block; color: ${colors.textPrimary}; font-size: 24px; line-height: 1.2; }

  .comparison {
    display: grid;
    grid-template-columns: auto 1fr;
    align-items: center;
    gap: 8px 18px;
    color: ${colors.textSecondary};
  }
  .strip { display: flex; }
  .block { min-width: 1px; height: 20px; margin: 0 1.5px; border-radius: 10px; }

  table { width: 100%; border-collapse: collapse; }
  thead th, tbody { border-bottom: 1px solid ${colors.border}; }
  th, td { padding: 7px 8px; text-align: left; }
  thead th, td { white-space: nowrap; }
  .segment { display: flex; align-items: center; gap: 8px; }
  .note { padding: 0 8px 8px 39px; white-space: normal; }
  .intent-tile {
    flex: none;
    width: 23px;
    height: 23px;
    padding: 5px;
    border-radius: 8px;
    overflow: visible;
    fill: none;
    stroke: ${colors.onAccent};
    stroke-width: 2.2;
    stroke-linecap: round;
    stroke-linejoin: round;
  }

  .section-title { font-size: 18px; }
  h3 { font-size: inherit; }
  article { margin-top: 4px; }
  section > article { margin-top: 10px; padding-top: 10px; border-top: 1px solid ${colors.border}; }
  article p { margin-top: 3px; }
  li { display: flex; align-items: baseline; gap: 8px; margin-top: 5px; }
  .checkpoint-id {
    flex: none;
    padding: 1px 9px;
    border-radius: 10px;
    color: ${colors.onPrimary};
    font-size: 12px;
  }

  footer {
    padding-top: 8px;
    border-top: 1px solid ${colors.border};
    color: ${colors.textSecondary};
    font-size: 10.5px;
  }
  table + .closing > footer:first-child { padding-top: 0; border-top: none; }
`;
