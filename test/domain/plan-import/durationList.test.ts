import { parsePlanText } from '@/domain/plan-import';
import { getActivities, summarizePlan } from './planSummary';

it.each([
  ['1h30', 90],
  ['1h 30', 90],
  ['1h 30m', 90],
  ['1,5 h', 90],
  ['1 hour and 15 minutes', 75],
  ['1 hr, 5 mins', 65],
  ['½ hour', 30],
  ['1½ hours', 90],
  ['half an hour', 30],
  ['one hour', 60],
  ['twenty-five minutes', 25],
  ['1:15 hr', 75],
  ['7.5 min', 8],
  ['90 seconds', 2],
  ['approx. 10 mins', 10],
  ['about 10 to 15 minutes', 10],
  ['10 min max', 10],
  ['10+ min', 10],
  ['5 min - 10 min', 5],
  ['45 min – 1 hr', 45],
  ['3 x 10 min', 30],
  ['3×10min', 30],
  ['10 min x 3', 30],
  ['3 rotations x 10 min', 30],
  ['10 or 15 min', 10],
  ['.5 hr', 30],
  ['1 hr 15', 75],
  ['1 and a half hours', 90],
  ['a quarter of an hour', 15],
  ['twenty five minutes', 25],
  ['10′', 10],
  ['١٠ دقائق', 10],
  ['10분', 10],
  ['1小时20分钟', 80],
  ['Time: 10 min', 10],
])('reads "%s" as %i minutes', (duration, expectedMinutes) => {
  expect(summarizePlan(`Project (${duration})`)).toBe(`Project=${expectedMinutes}`);
});

it.each([
  '•\tStarter (5 min)',
  '\uF0B7\tStarter (5 min)',
  'o\tStarter (5 min)',
  '-Starter (5 min)',
  '- [ ] Starter (5 min)',
  '1.\tStarter (5 min)',
  '1.Starter (5 min)',
  '(1) Starter 5 min',
  '1 - Starter - 5 min',
  '1.1 Starter (5 min)',
  'a) Starter: 5 min',
  'IV. Starter (5 min)',
  '① Starter (5 min)',
  '1️⃣ Starter (5 min)',
  '🔥 Starter ⏱️ 5 min',
  'Step 1: Starter (5 min)',
  '### **1. Starter** *(5 min)*',
  '- **Starter:** 5 min',
  '__Starter__ _(5 min)_',
  '**5 min** | Starter',
  '[5 min] Starter',
  '1. 5 min Starter',
  '5-minute Starter',
  '5 mins: Starter',
  'Starter ........ 5 min',
  'Starter........5 min',
  'Starter, 5 minutes.',
  'Starter【5分】',
  'Starter:\nDuration: 5 mins',
  'Starter\n⏱️ 5 min',
  'Starter\n**Estimated time:** 5 minutes',
  'Starter\nMinutes: 5',
  'Starter | Time: 5 min',
  'Starter - Duration 5 min',
  '\u200EStarter\u200B (5\u202Fmin)',
])('finds the title and minutes of %j', (text) => {
  expect(summarizePlan(text)).toBe('Starter=5');
});

it.each([
  ['Chapter 12 - 15 min', 'Chapter 12=15'],
  ['Relay 1 – 10 min', 'Relay 1=10'],
  ['Activity 2-10 min', 'Activity 2=10'],
  ['Questions 1-5 - 10 min', 'Questions 1-5=10'],
  ['Practice 8 - 12 min', 'Practice=8'],
  ['100m sprint (10 min)', '100m sprint=10'],
  ['5 minute journal - 10 min', '5 minute journal=10'],
  ['1.5 hours Project', 'Project=90'],
  ['Step 1 (5 min)', 'Step 1=5'],
  ['Solve x² + ½ = 2*3*4 (5 min)', 'Solve x² + ½ = 2*3*4=5'],
  ['Reading (pairs) 10 min', 'Reading (pairs)=10'],
  ['Total physical response (5 min)', 'Total physical response=5'],
  ['Check in 5 min', 'Check in=5'],
  [`Fill in ${'.'.repeat(60)} here (5 min)`, `Fill in ${'.'.repeat(60)} here=5`],
  ['1984 (20 min)', '1984=20'],
])('separates the title of %j from its duration', (text, expectedSummary) => {
  expect(summarizePlan(text)).toBe(expectedSummary);
});

it.each([
  'Give them 2 minutes.',
  'Swap roles after 3 min',
  'Read (about 2 minutes) and then discuss.',
  '2 minutes before the end, give a warning.',
  'Note: 5 minutes is enough',
  'Sprint 50m',
  'Last 2 minutes: pack up',
  'Students read (2 min) in silence.',
  '30 seconds rest',
  '2 minutes thinking time',
  'Watch the clip (stop at 3 min)',
  'Read pages 10-14',
  'Marks: 10',
  'Swap with 7H',
  'Be packed up by 9:45',
  'Read John 3:16',
  'Time to share 3 ideas',
  'Watch https://example.org/clip?t=3m',
  'https://example.org/5-minute-maths',
  'www.example.org/clip-2-min',
  'Convert to minutes, e.g. 2 hours',
])('keeps %j as activity text', (line) => {
  expect(getActivities(`Main (20 min)\n${line}\nQuiz (5 min)`)).toEqual([line, '']);
});

it.each([
  ['Starter (5 min): Fold a strip.', 'Fold a strip.'],
  ['Starter – 5 min – Fold a strip.', 'Fold a strip.'],
  ['Starter (5 min) fold a strip', 'fold a strip'],
  ['Starter\nGrouping: pairs\nTime: 5 min', 'Grouping: pairs'],
  ['Starter (5 min, pairs)', 'pairs'],
  ['Starter (pairs, 5 min)', 'pairs'],
  ['Starter 5 min (pairs)', '(pairs)'],
  [
    'Starter (5 min)\n  - **Fold** a strip\n    1. Halves\n    2. Quarters',
    'Fold a strip\n1. Halves\n2. Quarters',
  ],
  ['Starter (5 min)\n2 min', '2 min'],
  ['## Starter\nFold a strip.\nTime: 5 min', 'Fold a strip.'],
  ['1. Starter\n   - Pairs\n   - Time: 5 min', 'Pairs'],
])('gives %j the activity %j', (text, activity) => {
  expect(parsePlanText(text).segments).toMatchObject([
    { title: 'Starter', plannedMinutes: 5, activity },
  ]);
});

it.each([
  ['offsets without a unit', '0-5 Hook\n5-20 Model', 'Hook=5; Model=15'],
  ['offsets after a label', 'Minutes 0–5: Hook\nMinutes 5–20: Model', 'Hook=5; Model=15'],
  [
    'offsets that count from the next minute',
    'Hook (0-5 min)\nModel (6-20 min)',
    'Hook=5; Model=15',
  ],
  ['offsets with a gap', '0-5 min A\n5-20 min B\n25-40 min C', 'A=5; B=15; C=15'],
  ['ranges that do not start at zero', 'Hook 5-10 min\nModel 10-15 min', 'Hook=5; Model=10'],
  ['one-letter units', 'Hook 5m\nProject 1h', 'Hook=5; Project=60'],
  [
    'mixed notations',
    'Hook (5 min)\n20 min Model\nQuiz - 10 min\nVote\n3 min',
    'Hook=5; Model=20; Quiz=10; Vote=3',
  ],
  ['a list of sentences', 'Read for 10 minutes.\nWrite for 20 minutes.', 'Read=10; Write=20'],
  ['a sentence in a numbered list', '1. Hook (5 min)\n2. Read for 10 minutes', 'Hook=5; Read=10'],
  ['ordinal words', 'First 5 minutes: Hook\nNext 20 minutes: Model', 'Hook=5; Model=20'],
  ['a plan on one line', 'Hook 5 min, Model 20 min; Quiz 5 min', 'Hook=5; Model=20; Quiz=5'],
  ['a plan that has lost its line breaks', 'Hook (5 min) Model (20 min)', 'Hook=5; Model=20'],
  [
    'a rate under a segment',
    '30 min Stations\n10 min per station\n5 min Quiz',
    'Stations=30; Quiz=5',
  ],
  [
    'homework at the level of the segments',
    '**Hook (5 min)**\n**Homework:** Read for 20 minutes',
    'Hook=5',
  ],
  ['a title that holds a URL', 'See www.example.org/2-min (5 min)', 'See www.example.org/2-min=5'],
  ['one cell a line, time first', 'Time\nActivity\n5 min\nHook\n20 min\nModel', 'Hook=5; Model=20'],
  [
    'one cell a line, title first',
    'Activity\nTime\nHook\n5 min\nModel\n20 min',
    'Hook=5; Model=20',
  ],
  [
    'timed steps within a segment',
    '## Main (20 min)\n- Think (5 min)\n- Pair (10 min)\n## Quiz (5 min)',
    'Main=20; Quiz=5',
  ],
  [
    'nested lines longer than their parent',
    'Hook (5 min)\n  Model (20 min)\nQuiz (5 min)',
    'Hook=5; Model=20; Quiz=5',
  ],
  [
    'a first segment as long as the others',
    'Lecture (20 min)\nPairs (10 min)\nQuiz (10 min)',
    'Lecture=20; Pairs=10; Quiz=10',
  ],
])('reads %s', (_name, text, expectedSummary) => {
  expect(summarizePlan(text)).toBe(expectedSummary);
});

it.each([
  'Duration: 30 min',
  'Fractions\nDuration: 30 min',
  'Subject: Maths\nTime: 1 hour',
  'Lesson length: 30 minutes',
  'Total time – 30 min',
  'Grade: 5 | Duration: 60 minutes',
  'Year 5 fractions (30 min)',
  'Fractions\nTime: 9:00-9:30',
  '30-minute lesson plan',
])("lists the lesson's own time as unused: %j", (header) => {
  const plan = parsePlanText(`${header}\n\nHook (10 min)\nModel (20 min)`);

  expect(plan).toMatchObject({
    segments: [{ title: 'Hook' }, { title: 'Model' }],
    unusedLines: header.split('\n'),
  });
});

it('lists a total and the lines after it as unused', () => {
  const plan = parsePlanText('Hook (10 min)\nTotal: 10 min\nHomework: page 4');

  expect(plan).toMatchObject({
    segments: [{ activity: '' }],
    unusedLines: ['Total: 10 min', 'Homework: page 4'],
  });
});

it("reads a chat assistant's plan", () => {
  const text = [
    "Here's a 45-minute lesson plan on photosynthesis:",
    '# 🌱 Photosynthesis (45 minutes)',
    '**Grade Level:** 7',
    '**Duration:** 45 minutes',
    '---',
    '### 1. Warm-Up (5 minutes)',
    '- Ask: *"Where do plants get their food?"*',
    '### 2. **Investigation** (30–35 minutes)',
    '- **Set up (5 min):** hand out the leaves.',
    '### 3. Exit Ticket (10 minutes)',
    '## Homework',
    'Draw a leaf.',
  ].join('\n');

  const plan = parsePlanText(text);

  expect(plan.segments).toMatchObject([
    { title: 'Warm-Up', plannedMinutes: 5, activity: 'Ask: "Where do plants get their food?"' },
    {
      title: 'Investigation',
      plannedMinutes: 30,
      activity: 'Set up (5 min): hand out the leaves.',
    },
    { title: 'Exit Ticket', plannedMinutes: 10, activity: '' },
  ]);
});
