import { createFindingsRequest } from '@/domain/ai/findingsRequest';
import { getSegmentOutcomes } from '@/domain/lesson';
import { createAnalysisDocument, createFindingsResponse } from '../../support/aiFixtures';

const TAUGHT_DOCUMENT = createAnalysisDocument(
  [
    {
      intent: 'explain',
      actualMinutes: 14,
      teacherNotes: 'Seat Sam at the front.',
      rating: { rating: 2, learningEvidence: 'minority', note: 'The back row drifted.' },
    },
    { plannedMinutes: 30, actualMinutes: 26 },
    {},
  ],
  {
    barriers: [
      { segmentId: null, description: 'The room was hot.' },
      { segmentId: 's1', description: 'Too many terms.' },
      { segmentId: 's2', description: 'Too few beakers.' },
    ],
  },
);

function createRequest(segmentIndex = 0, document = TAUGHT_DOCUMENT) {
  return createFindingsRequest(document, getSegmentOutcomes(document)[segmentIndex]);
}

function parseFindings(...findings: object[]) {
  return createRequest().parseResponse(createFindingsResponse(...findings));
}

describe('prompt', () => {
  it.each([
    'All segments: Segment 1; Segment 2; Segment 3',
    'Time: planned 10 minutes, took 14 minutes, 4 minutes over, 35% of the lesson',
    'Engagement: 2 of 5',
    'Learning: seen from only a few students',
    'Teacher note: The back row drifted.',
    'Known barriers: Too many terms.; The room was hot.\n',
    'activity that looks productive but shows weak evidence of learning',
    'high engagement with no evidence of learning',
  ])('holds "%s"', (text) => {
    expect(createRequest().prompt).toContain(text);
  });

  it('states an underrun', () => {
    expect(createRequest(1).prompt).toContain('4 minutes under, 65% of the lesson');
  });

  it('states that a segment was not reached', () => {
    expect(createRequest(2).prompt).toContain('20% of the plan, not reached in the lesson');
  });

  it('states that a lesson has not been taught', () => {
    const { prompt } = createRequest(0, createAnalysisDocument([{}]));

    expect(prompt).toContain('100% of the plan, not taught yet');
  });

  it('offers checkpoints for the intent, low engagement and weak evidence', () => {
    const checkpointIds = createRequest().prompt.match(/^\d\.\d/gm);

    expect(checkpointIds).toEqual(['2.1', '2.5', '1.2', '3.2', '7.2', '8.2', '6.4', '8.5']);
  });
});

it.each(['{"findings":[]}', '[]', '{"findings":null}', 'No finding.'])(
  'reads %s as no finding',
  (responseText) => {
    expect(createRequest().parseResponse(responseText)).toEqual([]);
  },
);

it.each(['{}', '{"error":"refused"}', 'I cannot review this.'])('rejects %s', (responseText) => {
  expect(() => createRequest().parseResponse(responseText)).toThrow();
});

it('reads a finding that is not in a list', () => {
  const responseText = '{"type":"Instructional Illusion","explanation":"Who learned?"}';

  expect(createRequest().parseResponse(responseText)).toEqual([
    { type: 'illusion', explanation: 'Who learned?', suggestions: [], segmentId: 's1' },
  ]);
});

it('drops unknown and repeated checkpoint ids', () => {
  const suggestions = ['12.9', '2.1', 2.1, '6.4'].map((id) => ({
    checkpointId: id,
    strategy: 'Try.',
  }));

  const [finding] = parseFindings({ suggestions });

  expect(finding.suggestions.map(({ checkpointId }) => checkpointId)).toEqual(['2.1', '6.4']);
});

it('keeps one finding of each type', () => {
  const findings = parseFindings({}, { explanation: 'Why?' }, { type: 'illusion' });

  expect(findings.map(({ type }) => type)).toEqual(['barrier', 'illusion']);
});

it("accepts a question that quotes the lesson's figures", () => {
  expect(parseFindings({ explanation: 'It took 14 minutes, or 35%. Why?' })).toHaveLength(1);
});

it('rejects a figure that is not in the data', () => {
  expect(() => parseFindings({ explanation: 'Why did 80% fail?' })).toThrow(/quotes 80/);
});

it('rejects a verdict that asks no question', () => {
  expect(() => parseFindings({ explanation: 'The talk was too long.' })).toThrow(/no question/);
});
