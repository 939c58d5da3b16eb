import { createOutlineRequest } from '@/domain/ai/outlineRequest';
import { createOutlineResponse, LESSON_DETAILS } from '../../support/aiFixtures';

function createRequest({ targetMinutes = 50, rejectedDrafts = [] } = {}) {
  return createOutlineRequest({ details: { ...LESSON_DETAILS, targetMinutes }, rejectedDrafts });
}

function parseMinutes(responseText: string, targetMinutes = 50) {
  const segments = createRequest({ targetMinutes }).parseResponse(responseText);
  return segments.map(({ plannedMinutes }) => plannedMinutes);
}

function parseFirstSegment(fields: object) {
  const [segment] = createRequest().parseResponse(
    JSON.stringify([{ title: 'Hook', minutes: 5, ...fields }]),
  );
  return segment;
}

describe('prompt', () => {
  it.each([
    'Subject: Science',
    'Class: 7B',
    'Learning intentions: Explain diffusion using the particle model.',
    'lesson of 50 minutes',
    'language of the learning intentions',
    'the intent "check"',
  ])('holds "%s"', (text) => {
    expect(createRequest().prompt).toContain(text);
  });

  it('asks for at most eight segments for the longest target', () => {
    expect(createRequest({ targetMinutes: 180 }).schema.properties.segments.maxItems).toBe(8);
  });

  it('names the rejected outline', () => {
    const rejectedDraft = createRequest().parseResponse(createOutlineResponse(20, 30));

    const { prompt } = createRequest({ rejectedDrafts: [rejectedDraft] });

    expect(prompt).toContain('Rejected outline: Part 1; Part 2');
  });
});

describe('minutes', () => {
  it('are scaled to total the target exactly', () => {
    expect(parseMinutes(createOutlineResponse(10, 30, 20))).toEqual([8, 25, 17]);
  });

  it.each(['10', '10 minutes', '10min', ' 10 Mins. ', '10 minutos', '１０分钟'])(
    'are read from "%s"',
    (text) => {
      expect(parseMinutes(createOutlineResponse(text, 40))).toEqual([10, 40]);
    },
  );

  it('are rounded when fractional', () => {
    expect(parseMinutes(createOutlineResponse(7.25, 42.75))).toEqual([7, 43]);
  });

  it.each([0, -5, 121, '1 hour', '5-10 minutes', 'ten', null])('are rejected as %p', (value) => {
    expect(() => parseMinutes(createOutlineResponse(value, 40))).toThrow();
  });
});

describe('segment count', () => {
  it.each([1, 20])('may be %i', (count) => {
    expect(parseMinutes(createOutlineResponse(...Array(count).fill(5)))).toHaveLength(count);
  });

  it.each([0, 21])('may not be %i', (count) => {
    expect(() => parseMinutes(createOutlineResponse(...Array(count).fill(5)))).toThrow();
  });

  it('may not be too small to reach the target', () => {
    expect(() => parseMinutes(createOutlineResponse(120), 150)).toThrow(/cannot total/);
  });

  it('may not exceed the minutes of the target', () => {
    const responseText = createOutlineResponse(...Array(11).fill(1));

    expect(() => parseMinutes(responseText, 10)).toThrow(/cannot total/);
  });
});

it.each([
  ['hook', 'motivate'],
  ['Guided practice', 'guidedPractice'],
  ['independentPractice', 'independentPractice'],
  ['CHECK', 'assess'],
  ['sing', null],
  [undefined, null],
])('reads the intent %p as %p', (intent, expected) => {
  expect(parseFirstSegment({ intent }).intent).toBe(expected);
});

it('reads keys in any letter case', () => {
  expect(parseMinutes('{"Segments":[{"Title":"Hook","MINUTES":5}]}')).toEqual([50]);
});

it.each([
  '{"outline":[{"title":"Hook","minutes":5}]}',
  '{"lesson":{"segments":[{"title":"Hook","minutes":5}]}}',
])('reads the segments of the wrapper %s', (responseText) => {
  expect(parseMinutes(responseText)).toEqual([50]);
});

it.each(['1. Hook', 'Hook (5 min)', '2) Hook (10 minutes)'])(
  'removes the numbering and minutes from the title "%s"',
  (title) => {
    expect(parseFirstSegment({ title }).title).toBe('Hook');
  },
);

it('accepts a title that starts with "I can\'t"', () => {
  expect(parseFirstSegment({ title: "I can't do this yet" }).title).toBe("I can't do this yet");
});

it('removes Markdown emphasis from a title', () => {
  expect(parseFirstSegment({ title: ' **Mystery bottle** ' }).title).toBe('Mystery bottle');
});

it('cuts a title to 80 characters', () => {
  expect(parseFirstSegment({ title: 'x'.repeat(200) }).title).toHaveLength(80);
});

it.each(['', '...', "I'm sorry, but I can't assist with that.", 'Sorry, I can’t do that'])(
  'rejects the title "%s"',
  (title) => {
    expect(() => parseFirstSegment({ title })).toThrow();
  },
);

it('rejects a repeat of the rejected outline', () => {
  const rejectedDraft = createRequest().parseResponse(createOutlineResponse(20, 30));

  const request = createRequest({ rejectedDrafts: [rejectedDraft] });

  expect(() => request.parseResponse(createOutlineResponse(25, 25))).toThrow(/repeats/);
});
