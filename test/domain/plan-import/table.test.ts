import { parsePlanText } from '@/domain/plan-import';
import { getActivities, summarizePlan } from './planSummary';

it.each([
  ['no header', 'Hook\t5 min\tAsk\nModel\t20 min\tShow'],
  ['no header and no units', 'Hook,5\nModel,20'],
  ['no header and row numbers', '1\tHook\t5\n2\tModel\t20'],
  ['no header and two clock columns', '9:00\t9:05\tHook\n9:05\t9:25\tModel'],
  [
    'title rows above the header',
    'Year 5,,\nDuration,25 min,\n,,\nStage,Mins,Notes\nHook,5,\nModel,20,',
  ],
  [
    'start and end columns',
    'Start time;End time;Activity\n9:00 AM;9:05 AM;Hook\n9:05 AM;9:25 AM;Model',
  ],
  ['the end column first', 'End,Start,Activity\n9:05,9:00,Hook\n9:25,9:05,Model'],
  ['start and end offsets', 'From,To,Task\n0,5,Hook\n5,25,Model'],
  [
    'a start and a duration column',
    'Time\tLength\tActivity\n09:00:00\t5\tHook\n09:05:00\t20\tModel',
  ],
  ['start times and an end row', 'Time|Activity\n9.00|Hook\n9.05|Model\n9.25|End'],
  ['clock ranges with durations', 'When\tWhat\n9:00-9:05 (5 min)\tHook\n9:05-9:25 (20 min)\tModel'],
  ['offsets', '| Minutes | Phase |\n|:-:|---|\n| 0–5 | Hook |\n| 5–25 | Model |'],
  ['durations as h:mm:ss', 'Stage\tTime\nHook\t0:05:00\nModel\t0:20:00'],
  ['durations as m:ss', 'Stage\tDuration\nHook\t5:00\nModel\t20:00'],
  ['decimal minutes', 'Stage;Time (min)\nHook;5,00\nModel;20.00'],
  ['hours in the header', 'Stage;Hours\nHook;0,083\nModel;0,333'],
  ['another number column', 'Group size,Stage,Time\n4,Hook,5\n2,Model,20'],
  ['another text column first', 'Class,Title,Minutes\n7B,Hook,5\n7B,Model,20'],
  ['an empty first column', '\tStage\tMinutes\n\tHook\t5\n\tModel\t20'],
  ['notes in the time cells', 'Stage\tTime\nHook\t5 mins (max)\nModel\tLast 20 min'],
  ['numbered titles', 'Stage\tMinutes\n1. Hook\t5\n2. Model\t20'],
  ['a header in an unknown language', 'Vaihe\tKesto\nHook\t5 min\nModel\t20 min'],
  ['a repeated header', 'Stage,Minutes\nHook,5\nStage,Minutes\nModel,20'],
  ['an unlabelled sum', 'Stage,Minutes\nHook,5\nModel,20\n,25'],
  ['quoted cells after spaces', '"Stage", "Minutes"\n"Hook", "5"\n"Model", "20"'],
  ['an unclosed quotation mark', 'Stage\tMinutes\tNotes\nHook\t5\t"Why\nModel\t20\tShow'],
  [
    'the time inside the title cell',
    '| Stage | Notes |\n|---|---|\n| Hook (5 min) | ask why |\n| Model (20 min) | show how |',
  ],
  ['the time inside a tabbed title cell', 'Hook (5 min)\task why\nModel 20 min\tshow how'],
  ['durations in the text around it', 'Set-up (10 min)\nStage\tTime\nHook\t5\nModel\t20'],
])('reads a table with %s', (_name, text) => {
  expect(summarizePlan(text)).toBe('Hook=5; Model=20');
});

it.each([
  [
    'a quoted cell of several lines',
    'Stage,Minutes,Notes\nHook,5,"Ask, ""why?""\nWait"',
    'Ask, "why?"\nWait',
  ],
  ['line breaks in Markdown', '| Stage | Time | Notes |\n| Hook | 5 | Ask<br>Wait |', 'Ask\nWait'],
  ['the further lines of a title cell', 'Stage\tTime\n"Hook\nAsk"\t5', 'Ask'],
  ['a bullet between the rows', '1.\tHook\t5 min\n•\tAsk\n2.\tModel\t20 min', 'Ask'],
  ['a note in the time cell', 'Stage\tTime\nHook\t5 min if needed', '5 min if needed'],
  ['merged cells', 'Stage\tTime\tNotes\nHook\t5\tAsk\n\t\tWait', 'Ask\nWait'],
  ['unquoted paragraphs', 'Stage\tTime\tNotes\nHook\t5\tAsk\nWait\nModel\t20\t', 'Ask\nWait'],
  [
    'several columns, with their labels',
    'Stage\tTime\tActivity\tResources\nHook\t5\tAsk\tCards',
    'Ask\nResources: Cards',
  ],
])('makes the activity from %s', (_name, text, expectedActivity) => {
  expect(getActivities(text)[0]).toBe(expectedActivity);
});

it('lists the title, untimed rows, total and footer as unused', () => {
  const plan = parsePlanText(
    'Fractions\nStage\tMinutes\nHook\t5\nHomework\tTBC\nTotal\t5\nBring rulers',
  );

  expect(plan.unusedLines).toEqual(['Fractions', 'Homework | TBC', 'Total | 5', 'Bring rulers']);
});

it('reads equal values in a clock format as durations', () => {
  expect(summarizePlan('Stage,Time\nHook,10:00\nModel,10:00')).toBe('Hook=10; Model=10');
});

it('finds no segments in a table of marks', () => {
  expect(parsePlanText('Name,Score\nAda,12\nBen,15').error).toBe('noDurations');
});

it('reads a list that contains commas as a list', () => {
  expect(summarizePlan('Read, mark, discuss (10 min)\nPages 4, 5\nPages 6, 7\nQuiz (5 min)')).toBe(
    'Read, mark, discuss=10; Quiz=5',
  );
});
