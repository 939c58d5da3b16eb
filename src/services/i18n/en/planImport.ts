export const planImport = {
  title: 'Paste a plan',
  textLabel: 'Your plan',
  textHint: 'Stays on this device',
  textPlaceholder: 'Copy it from a document, spreadsheet or chat, and paste it here',
  findSegments: 'Find segments',
  errors: {
    empty: 'Paste or type your plan first',
    noDurations:
      'No timings found. Give each part a time, like “Starter (5 min)” or “9:00–9:10 Starter”.',
    textTooLong:
      'This has {{length, number}} characters, and the limit is {{maxLength, number}}. Paste one lesson at a time.',
    tooManySegments: 'This has more than {{maxCount}} segments. Paste one lesson at a time.',
  },
  examples: {
    title: 'Any of these will do',
    minutes: { name: 'Minutes', text: 'Starter (5 min)\nGroup work – 20 min' },
    clock: { name: 'Clock times', text: '9:00–9:05 Starter\n9:05–9:25 Group work' },
    table: { name: 'A table', text: 'Stage | Minutes\nStarter | 5' },
    hint: 'The lines under a segment become its activity.',
  },
  preview: {
    foundCount_one: '{{count}} segment found',
    foundCount_other: '{{count}} segments found',
    title: 'Check your plan',
    introduction: "Untick anything you don't want. Your class will see the activity text.",
    tooLong:
      'Written as {{written, number}} min. It will be {{minutes}} min, the longest a segment can be.',
    tooShort:
      'Written as under a minute. It will be {{minutes}} min, the shortest a segment can be.',
    titleSplit: 'The title was too long, so it carries on in the activity.',
    unusedCount_one: '{{count, number}} line not used, shown below',
    unusedCount_other: '{{count, number}} lines not used, shown below',
    unusedTitle: 'Not used',
    unusedHint: 'To make a line a segment, go back and give it a time.',
    noneTicked: 'Tick at least one segment',
    add_one: 'Add {{count}} segment',
    add_other: 'Add {{count}} segments',
  },
} as const;
