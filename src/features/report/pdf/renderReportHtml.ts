import { PRINCIPLE_COLORS } from '@/components/principleColors';
import { lightColors, type Statistic } from '@/design-system';
import type { Checkpoint } from '@/domain/udl';
import { i18n } from '@/services/i18n';
import type { BarrierSection, Callout, FormattedBarrier, FormattedReport } from '../formatReport';
import { html, Markup } from './html';
import { renderAppMark, renderTimeComparison } from './renderGraphics';
import { renderSegmentTable } from './renderSegmentTable';
import { renderLabelledText, renderText } from './renderText';
import { REPORT_STYLESHEET } from './reportStylesheet';

/** A longer callout would leave a tall, mostly empty one beside it. */
const MAX_SIDE_BY_SIDE_TEXT_LENGTH = 400;

function renderHeader({ title, details }: FormattedReport): Markup {
  return html`
    <header>
      <div>
        <p class="overline">${i18n.t('report.title')}</p>
        <h1>${renderText(title)}</h1>
        <p class="details">${details.map((detail) => html`<span>${renderText(detail)}</span>`)}</p>
      </div>
      ${renderAppMark()}
    </header>
  `;
}

function renderCallout({ label, text, background }: Callout): Markup {
  return html`
    <div class="callout" style="background: ${lightColors[background]}">
      <h2 class="overline">${label}</h2>
      <p class="paragraph">${renderText(text)}</p>
    </div>
  `;
}

function renderSummary(callouts: readonly Callout[]): Markup | Markup[] {
  const isSideBySide =
    callouts.length > 1 &&
    callouts.every(({ text }) => text.length <= MAX_SIDE_BY_SIDE_TEXT_LENGTH);
  const items = callouts.map(renderCallout);
  return isSideBySide ? html`<div class="columns">${items}</div>` : items;
}

function renderStatistic({ label, value }: Statistic): Markup {
  return html`<p><strong>${value}</strong> ${label}</p>`;
}

function renderCheckpoint({ id, title, principle }: Checkpoint): Markup {
  const color = lightColors[PRINCIPLE_COLORS[principle]];
  return html`<li>
    <span class="checkpoint-id" style="background: ${color}">${id}</span> ${title}
  </li>`;
}

function renderBarrier({ heading, description, fields, checkpoints }: FormattedBarrier): Markup {
  return html`
    <article>
      <h3>${renderText(heading)}</h3>
      <p class="paragraph">${renderText(description)}</p>
      ${fields.map(renderLabelledText)}
      <ul>
        ${checkpoints.map(renderCheckpoint)}
      </ul>
    </article>
  `;
}

/** WebKit ignores `break-after: avoid`, so the title shares a block with the first barrier. */
function renderBarrierSection({ title, barriers }: BarrierSection): Markup {
  const articles = barriers.map(renderBarrier);
  return html`
    <section>
      <div class="section-start">
        <h2 class="section-title">${title}</h2>
        ${articles.slice(0, 1)}
      </div>
      ${articles.slice(1)}
    </section>
  `;
}

/** Returns a complete HTML document. Its content security policy allows no script or request. */
export function renderReportHtml(report: FormattedReport): string {
  const { segments, timeComparison } = report;
  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; font-src data:"
        />
        <title>${report.title}</title>
        <style>
          ${new Markup(REPORT_STYLESHEET)}
        </style>
      </head>
      <body>
        ${renderHeader(report)} ${report.introduction.map(renderCallout)}
        <section class="statistics">${report.statistics.map(renderStatistic)}</section>
        ${segments.length > 0 && [renderTimeComparison(timeComparison), renderSegmentTable(segments)]}
        ${report.barrierSections.map(renderBarrierSection)}
        <section class="closing">
          ${renderSummary(report.summary)}
          <footer>${report.attribution}</footer>
        </section>
      </body>
    </html>`.source;
}
