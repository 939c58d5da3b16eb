import fc from 'fast-check';
import { parseModelResponse } from '@/domain/ai/parseModelResponse';

const PLAN = {
  segments: [
    { title: 'Hook', minutes: 5 },
    { title: 'Quiz', minutes: 10 },
  ],
};
const PLAN_JSON = JSON.stringify(PLAN);
const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 };

const jsonObjectArbitrary = fc
  .dictionary(fc.string(), fc.jsonValue({ maxDepth: 3 }), { minKeys: 1 })
  .map((value) => JSON.parse(JSON.stringify(value)));

describe('finds the value in', () => {
  it.each([
    ['plain JSON', PLAN_JSON],
    [
      'a byte order mark and CRLF',
      `\uFEFF${JSON.stringify(PLAN, null, 2).replaceAll('\n', '\r\n')}`,
    ],
    ['a code fence', `\`\`\`json\n${PLAN_JSON}\n\`\`\``],
    ['a code fence that is never closed', `\`\`\`json\n${PLAN_JSON}`],
    ['prose', `Sure! Here's your plan:\n${PLAN_JSON}\nI hope that's useful.`],
    ['prose with brackets', `Plan [draft 2] for {your class}: ${PLAN_JSON} [50 minutes]`],
    ['prose with citations', `As shown [1], use this: ${PLAN_JSON} [2]`],
    ['prose with unclosed brackets', `Times in [0, 60) :-{ ${PLAN_JSON} (see [note`],
    ['prose with an unpaired quote', `For the 12" ruler task: ${PLAN_JSON}`],
    ['prose with a shorter list', `It covers ["7.1", "8.3"]. ${PLAN_JSON}`],
    ['prose with a longer remark in braces', `{note: ${'very '.repeat(30)}rough} ${PLAN_JSON}`],
    ['a Markdown link and check box', `- [ ] Read [the guide](guide.pdf)\n${PLAN_JSON}`],
    ['an echo of the shape', `You asked for {"segments": [...]}. Here: ${PLAN_JSON}`],
    ['a reasoning block', `<think>Perhaps {"segments": [</think>${PLAN_JSON}`],
    ['a surplus closing brace', `${PLAN_JSON}}`],
    ['a repeated answer', `${PLAN_JSON}\n${PLAN_JSON}`],
    ['Chinese prose', `好的，【教案】如下：${PLAN_JSON}。`],
  ])('%s', (_name, responseText) => {
    expect(parseModelResponse(responseText)).toEqual(PLAN);
  });

  it('a code fence, in preference to a longer example in the prose', () => {
    const responseText = `The shape is ${PLAN_JSON}.\n\`\`\`json\n{"segments":[]}\n\`\`\``;

    expect(parseModelResponse(responseText)).toEqual({ segments: [] });
  });

  it.each([
    ['Here: [{"a":1},{"a":2}] Done.', [{ a: 1 }, { a: 2 }]],
    ['Minutes: [5, 10]', [5, 10]],
    ['Findings: []', []],
    ['[5]', [5]],
  ])('the top-level array %s', (responseText, expected) => {
    expect(parseModelResponse(responseText)).toEqual(expected);
  });
});

describe('repairs', () => {
  it.each([
    ['trailing commas', '{"a":[1,2,],}', { a: [1, 2] }],
    ['single quotes', "{'a':'x ] y'}", { a: 'x ] y' }],
    ['an apostrophe in single quotes', "{'a':'it's here'}", { a: "it's here" }],
    ['typographic quotes', '{“a”: “x } y”}', { a: 'x } y' }],
    ['unquoted keys', '{a: 1, b: "x"}', { a: 1, b: 'x' }],
    ['comments', '{ // the plan\'s ]\n"a": 1 /* } */ }', { a: 1 }],
    ['Python constants', '{"a": True, "b": None}', { a: true, b: null }],
    ['a line break in a string', '{"a":"x\ny"}', { a: 'x\ny' }],
    ['unescaped quotes', '{"a":"Say "hello" twice"}', { a: 'Say "hello" twice' }],
    ['unescaped quotes before a comma', '{"a":"Say "go", then run"}', { a: 'Say "go", then run' }],
    ['an escaped apostrophe', "{'a':'it\\'s'}", { a: "it's" }],
    ['a missing comma on one line', '{"a":"x" "b":"y"}', { a: 'x', b: 'y' }],
    ['a missing comma', '{"a":"x"\n"b":"y ]"}', { a: 'x', b: 'y ]' }],
    ['a missing comma between objects', '[{"a":1} {"a":2}]', [{ a: 1 }, { a: 2 }]],
    [
      'unescaped LaTeX',
      '{"a":"\\(\\frac{1}{2} \\times 3\\)"}',
      { a: '\\(\\frac{1}{2} \\times 3\\)' },
    ],
    ['an unquoted unit', '{"minutes": 10 minutes}', { minutes: '10 minutes' }],
  ])('%s', (_name, responseText, expected) => {
    expect(parseModelResponse(responseText)).toEqual(expected);
  });
});

it.each([
  'Solve {x | x > 2',
  'Close ]} here',
  'Say "[" then \\',
  'Wait... ```json',
  'See a://b /* c',
  'Simplify \\frac{2}{4}\nthen\tcheck',
])('keeps the string %s unchanged', (activity) => {
  expect(parseModelResponse(`Plan: ${JSON.stringify({ activity })} Done.`)).toEqual({ activity });
});

describe('rejects', () => {
  it.each([
    ['an empty response', ''],
    ['a refusal', "I'm sorry, I can't help with that."],
    ['a refusal with brackets', 'I cannot plan [this topic] for {class} [1].'],
    ['a comment repeated in a loop', `{ ${'/* more */ '.repeat(200)}and so on`],
    ['an adapter error', '[Error: BUSY]'],
    ['truncation after a complete inner object', '{"segments":[{"title":"Hook","minutes":5},{"ti'],
    ['truncation of a top-level array', '[{"title":"Hook","minutes":5},'],
    ['truncation with unquoted keys', '{segments: [{"title":"Hook","minutes":5}'],
    ['truncation inside a closed fence', '```json\n{"segments":[{"minutes":5}\n```\nEnjoy!'],
    ['truncation in a string that holds brackets', '{"activity":"Write }] and {}'],
    ['truncation after a complete example', `Like {"a":1}: ${PLAN_JSON.slice(0, -2)}`],
    ['an unclosed reasoning block', `<think>Perhaps ${PLAN_JSON}`],
    ['a missing bracket', '{"segments":[{"minutes":5}}'],
    ['a value closed early', '{"segments":[{"minutes":5}]},{"minutes":10}]}'],
    ['an answer split into two values', '{"activity":"Sort the cards"}\n{"materials":["Cards"]}'],
    ['an answer whose second value is longer', '{"minutes":5} {"minutes":10}'],
    [
      'two items merged into one object',
      '[{"title":"Hook","minutes":5,"title":"Quiz","minutes":10}]',
    ],
    ['a list abbreviated with an ellipsis', '{"segments":[{"minutes":5}, ...]}'],
  ])('%s', (_name, responseText) => {
    expect(() => parseModelResponse(responseText)).toThrow();
  });
});

it('returns any JSON object from fenced or plain prose', () => {
  const wrapperArbitrary = fc.constantFrom(
    ['', ''],
    ['Here [v2] is {it}: ', ' Any [more]?'],
    ['```json\n', '\n```'],
  );
  fc.assert(
    fc.property(jsonObjectArbitrary, wrapperArbitrary, fc.nat(2), (value, [start, end], indent) => {
      expect(parseModelResponse(start + JSON.stringify(value, null, indent) + end)).toEqual(value);
    }),
    PROPERTY_OPTIONS,
  );
});

it('rejects any truncation of any JSON object or array', () => {
  const valueArbitrary = fc.oneof(jsonObjectArbitrary, fc.array(fc.jsonValue({ maxDepth: 2 })));
  fc.assert(
    fc.property(valueArbitrary, fc.nat(), (value, cutIndex) => {
      const json = JSON.stringify(value);

      expect(() => parseModelResponse(json.slice(0, cutIndex % json.length))).toThrow(SyntaxError);
    }),
    PROPERTY_OPTIONS,
  );
});
