import { createReport, DEFAULT_REPORT_OPTIONS } from '@/domain/report';
import { createReportDocument } from '../../support/createReportDocument';

const privateDocument = createReportDocument({
  outcomes: [{ note: 'Amira left early' }],
  barriers: [{ learnersAffected: 'Ben' }, { learnersAffected: 'Chloe', findingType: 'barrier' }],
});

function getNames(options) {
  const report = createReport(privateDocument, { ...DEFAULT_REPORT_OPTIONS, ...options });
  return JSON.stringify(report).match(/Amira|Ben|Chloe/g) ?? [];
}

it('holds no notes or learners affected by default', () => {
  expect(getNames({})).toEqual([]);
});

it('adds only the notes for includeNotes', () => {
  expect(getNames({ includeNotes: true })).toEqual(['Amira']);
});

it('adds only the learners for includeLearnersAffected', () => {
  expect(getNames({ includeLearnersAffected: true })).toEqual(['Ben', 'Chloe']);
});

it("never holds the plan's teacher notes", () => {
  const document = createReportDocument();
  document.segments[0].teacherNotes = 'Seat Dev at the front';

  const report = createReport(document, { includeNotes: true, includeLearnersAffected: true });

  expect(JSON.stringify(report)).not.toContain('Dev');
});

it('lists a kept finding once, apart from the barriers', () => {
  const document = createReportDocument({ barriers: [{ findingType: 'illusion' }, {}] });

  const { barriers, keptFindings } = createReport(document, DEFAULT_REPORT_OPTIONS);

  expect(keptFindings.map(({ id }) => id)).toEqual(['barrier-1']);
  expect(barriers.map(({ id }) => id)).toEqual(['barrier-2']);
});

it('counts a kept barrier, but not an instructional illusion, as a barrier', () => {
  const document = createReportDocument({
    barriers: [{}, { findingType: 'barrier' }, { findingType: 'illusion' }],
  });

  expect(createReport(document, DEFAULT_REPORT_OPTIONS).barrierCount).toBe(2);
});

it('reports the planned minutes at the time of the run', () => {
  const document = createReportDocument({
    outcomes: [{ plannedMinutes: 20, plannedMinutesAtRun: 10, actualMinutes: 12 }],
  });

  const [segment] = createReport(document, DEFAULT_REPORT_OPTIONS).segments;

  expect(segment).toMatchObject({ plannedMinutes: 10, actualSeconds: 720 });
});

it("names a barrier's segment", () => {
  const document = createReportDocument({
    outcomes: [{}, {}],
    barriers: [{ segmentId: 'segment-2' }, { segmentId: null }],
  });

  const { barriers } = createReport(document, DEFAULT_REPORT_OPTIONS);

  expect(barriers.map(({ segmentTitle }) => segmentTitle)).toEqual(['Segment 2', '']);
});
