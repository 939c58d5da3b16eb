import { getIntentGuidance } from '@/domain/ai/intentGuidance';
import { createSegmentRequest } from '@/domain/ai/segmentRequest';
import { createSegmentContent, INTENTS } from '@/domain/lesson';
import { getCheckpoints } from '@/domain/udl';
import { LESSON_DETAILS } from '../../support/aiFixtures';

const segment = createSegmentContent({ title: 'Stations', plannedMinutes: 20, intent: 'explore' });
const request = createSegmentRequest({
  details: LESSON_DETAILS,
  outline: [segment],
  segment,
  previousActivity: 'Watch the marbles.',
});

function parseFields(fields: object) {
  return request.parseResponse(JSON.stringify({ activity: 'Time the dye.', ...fields }));
}

it.each(['Segment: Stations', 'Previous activity: Watch the marbles.', 'written to the students'])(
  'puts "%s" in the prompt',
  (text) => {
    expect(request.prompt).toContain(text);
  },
);

it.each([...INTENTS, null])('offers only bundled checkpoints for the intent %p', (intent) => {
  const { checkpointIds } = getIntentGuidance(intent);

  expect(getCheckpoints(checkpointIds)).toHaveLength(checkpointIds.length);
});

it("keeps the outline's title and minutes", () => {
  expect(parseFields({ title: 'Other', minutes: 3 })).toEqual({
    ...segment,
    activity: 'Time the dye.',
  });
});

it('joins an activity given as a list of steps', () => {
  expect(parseFields({ activity: ['Pour.', 'Time it.'] }).activity).toBe('Pour. Time it.');
});

it('keeps mathematical notation in an activity', () => {
  expect(parseFields({ activity: 'Is 2 * 3 < 2**3?' }).activity).toBe('Is 2 * 3 < 2**3?');
});

it.each([undefined, '', '...', 'I cannot help with that request.'])(
  'rejects the activity %p',
  (activity) => {
    expect(() => parseFields({ activity })).toThrow();
  },
);

it.each([
  [
    [' Dye ', '', 'dye', 7, 'Beakers'],
    ['Dye', 'Beakers'],
  ],
  ['Dye, Beakers', ['Dye', 'Beakers']],
  [['None'], []],
  [null, []],
])('reads the materials %j as %j', (materials, expected) => {
  expect(parseFields({ materials }).materials).toEqual(expected);
});

it.each([
  [['7.1', '7.1', '12.4', '7.10'], ['7.1']],
  [
    [7.1, 'Checkpoint 8.3: Foster collaboration'],
    ['7.1', '8.3'],
  ],
  ['7.1, 8.3', ['7.1', '8.3']],
])('reads the checkpoints %j as %j', (checkpoints, expected) => {
  expect(parseFields({ checkpoints }).checkpointIds).toEqual(expected);
});
