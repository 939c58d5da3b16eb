import { parsePlanText } from '@/domain/plan-import';
import { getActivities, summarizePlan } from './planSummary';

it.each([
  ['a 24-hour clock', '12:55–13:00 Hook\n13:00–13:20 Model'],
  ['midnight', '23:55-00:00 Hook\n00:00-00:20 Model'],
  ['a.m. and p.m.', '11:55 a.m. to 12:00 p.m. Hook\n12 p.m. to 12:20 p.m. Model'],
  ['a suffix on the end only', '1-1:05pm Hook\n1:05-1:25pm Model'],
  ['French times', '9h00 - 9h05 : Hook\n9h05 - 9h25 : Model'],
  ['German times', '9.00–9.05 Uhr Hook\n9.05–9.25 Uhr Model'],
  ['ranges after the title', 'Hook (9:00-9:05)\nModel 9:05-9:25'],
  ['ranges under the title', 'Hook\n9:00-9:05\nModel\nTime: 9:05-9:25'],
  ['ranges above the title', '9:00-9:05\nHook\n9:05-9:25\nModel'],
  ['start times after the title', 'Hook - 9:00\nModel - 9:05\nBell - 9:25'],
  ['a closing time alone', '9am Hook\n9:05am Model\n9:25am'],
  ['a gap between ranges', '- **9:00-9:05** Hook\n- **9:30-9:50** Model'],
  ['a duration on the last start time', '9:00 Hook\n9:05 Model (20 min)'],
  ['durations that disagree with the clock', '9:00-9:05 Hook (10 min)\n9:05-9:25 (15 min) Model'],
  ['hours and minutes from zero', '0:00-0:05 Hook\n0:05-0:25 Model'],
  ['minutes and seconds from zero', '00:00-05:00 Hook\n05:00-25:00 Model'],
  ["the lesson's own range", 'Year 5 maths, 9:00-9:25\n9:00-9:05 Hook\n9:05-9:25 Model'],
  ["the lesson's labelled range", 'Maths\nTime: 9:00-9:25\n9:00 Hook\n9:05 Model\n9:25 End'],
])('reads clock times with %s', (_name, text) => {
  expect(summarizePlan(text)).toBe('Hook=5; Model=20');
});

it('prefers a single clock range to the duration beside it', () => {
  expect(summarizePlan('9:00-9:10 Hook (5 min)')).toBe('Hook=10');
});

it('lists a last start time that has no end as unused, with its lines', () => {
  const plan = parsePlanText('9:00 Hook\n9:05 Model\n9:25 Quiz\nTen questions');

  expect(plan.unusedLines).toEqual(['9:25 Quiz', 'Ten questions']);
});

it('keeps times and durations under a clock time as activity text', () => {
  const activities = getActivities(
    '9:00-9:20 Model\nStop at 9:15\n- Think (2 min)\n9:20-9:30 Quiz',
  );

  expect(activities).toEqual(['Stop at 9:15\nThink (2 min)', '']);
});

it('keeps the timestamps of a video in a plan of durations as activity text', () => {
  const text = 'Video (10 min)\n- 0:30-2:15 Magma\n- 4:00-5:30 Ash\nQuiz (5 min)\nVote (5 min)';

  expect(summarizePlan(text)).toBe('Video=10; Quiz=5; Vote=5');
});
