import { createReport } from '@/domain/report';
import { createPdfSource } from '@/features/report/pdf/createPdfSource';
import {
  createReportDocument,
  type ReportDocumentOptions,
} from '../../support/createReportDocument';
import { getHtmlText } from '../../support/getHtmlText';

function renderHtml(document = createReportDocument()) {
  const options = { includeNotes: true, includeLearnersAffected: true };
  return createPdfSource(createReport(document, options)).html;
}

function renderText(options: ReportDocumentOptions) {
  return getHtmlText(renderHtml(createReportDocument(options)));
}

it('escapes the text of every field', () => {
  const text = `<b>"A" & 'B'</b> {{label}} $& $t(report.title)`;
  const document = createReportDocument({
    title: text,
    className: text,
    subject: text,
    learningIntentions: text,
    strengthsSummary: text,
    actionStep: text,
    outcomes: [{ note: text }],
    barriers: [
      { segmentId: 'segment-1', description: text, learnersAffected: text, solution: text },
    ],
  });
  document.segments[0].title = text;

  const html = renderHtml(document);

  expect(html).not.toContain('<b>');
  expect(getHtmlText(html).split(text).length - 1).toBe(12);
});

it('keeps line breaks', () => {
  const html = renderHtml(createReportDocument({ actionStep: 'First\n\nSecond' }));

  expect(html).toContain('<bdi>First\n\nSecond</bdi>');
});

it('distinguishes rated, unrated and untaught segments', () => {
  const text = renderText({
    outcomes: [{ actualMinutes: 12, rating: 4 }, { actualMinutes: 0.25 }, { isSkipped: true }],
  });

  expect(text).toContain(
    'Segment 1 10 min 12 min 4 · Engaged Segment 2 10 min <1 min Not rated Segment 3 10 min Not timed Not taught',
  );
});

it('prints a kept finding once, under its own heading', () => {
  const text = renderText({
    barriers: [{ findingType: 'illusion', segmentId: 'segment-1', description: 'Busy, but why?' }],
  });

  expect(text).toContain('AI findings I kept Instructional illusion · Segment 1 Busy, but why?');
  expect(text.match(/Busy, but why/g)).toHaveLength(1);
});

it('leaves out the sections and columns that have no content', () => {
  expect(renderText({})).not.toMatch(
    /Learning intentions|Learning seen|Barriers and solutions|AI findings|What worked|My next step/,
  );
});

it('has no table for a lesson without segments', () => {
  expect(renderHtml(createReportDocument({ outcomes: [] }))).not.toContain('<table');
});

it('writes the header into each table of a long lesson', () => {
  const text = renderText({ outcomes: Array.from({ length: 30 }, () => ({})) });

  expect(text.match(/Segment Planned Actual Engagement/g)).toHaveLength(3);
});

it.each([
  { textLength: 400, isSideBySide: true },
  { textLength: 401, isSideBySide: false },
])(
  'sets a summary of $textLength characters side by side: $isSideBySide',
  ({ textLength, isSideBySide }) => {
    const document = createReportDocument({
      strengthsSummary: 'a'.repeat(textLength),
      actionStep: 'Talk less',
    });

    expect(renderHtml(document).includes('class="columns"')).toBe(isSideBySide);
  },
);
