import { i18n } from '@/services/i18n';
import type { FormattedSegment } from '../formatReport';
import { html, type Markup } from './html';
import { renderIntentTile } from './renderGraphics';
import { renderLabelledText, renderText } from './renderText';
import { splitTableRows } from './splitTableRows';

interface Column {
  title: string;
  /** Aligns the column across tables. */
  widthPx: number;
  getText: (segment: FormattedSegment) => string;
}

/** Returns the columns after the segment's title, without any that is empty in every row. */
function getColumns(segments: readonly FormattedSegment[]): Column[] {
  const columns: Column[] = [
    { title: i18n.t('common.planned'), widthPx: 76, getText: ({ planned }) => planned },
    { title: i18n.t('common.actual'), widthPx: 80, getText: ({ actual }) => actual },
    { title: i18n.t('report.engagement'), widthPx: 136, getText: ({ engagement }) => engagement },
    {
      title: i18n.t('report.learningSeen'),
      widthPx: 116,
      getText: ({ learningEvidence }) => learningEvidence,
    },
  ];
  return columns.filter(({ getText }) => segments.some((segment) => getText(segment) !== ''));
}

function renderSegment(segment: FormattedSegment, columns: readonly Column[]): Markup {
  const noteRow = html`
    <tr>
      <td class="note" colspan="${columns.length + 1}">
        ${renderLabelledText({ label: i18n.t('report.note'), text: segment.note })}
      </td>
    </tr>
  `;
  return html`
    <tbody>
      <tr>
        <th scope="row">
          <div class="segment">
            ${renderIntentTile(segment.intent)} ${renderText(segment.title)}
          </div>
        </th>
        ${columns.map(({ getText }) => html`<td>${getText(segment) || i18n.t('report.noValue')}</td>`)}
      </tr>
      ${segment.note !== '' && noteRow}
    </tbody>
  `;
}

function renderTable(segments: readonly FormattedSegment[], columns: readonly Column[]): Markup {
  return html`
    <table>
      <thead>
        <tr class="overline">
          <th scope="col">${i18n.t('report.segment')}</th>
          ${columns.map(({ title, widthPx }) => html`<th scope="col" style="width: ${widthPx}px">${title}</th>`)}
        </tr>
      </thead>
      ${segments.map((segment) => renderSegment(segment, columns))}
    </table>
  `;
}

/** A long lesson prints as several tables, each with the header. */
export function renderSegmentTable(segments: readonly FormattedSegment[]): Markup[] {
  const columns = getColumns(segments);
  return splitTableRows(segments).map((rows) => renderTable(rows, columns));
}
