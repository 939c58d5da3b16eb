export const insights = {
  title: 'Insights',
  loading: 'Loading insights',
  statistics: {
    lessons: 'Lessons',
    engagement: 'Engagement',
    overrun: 'Average overrun',
    noValue: '–',
  },
  total: '{{count, number}}',
  segmentCount_one: '{{count, number}} segment',
  segmentCount_other: '{{count, number}} segments',
  lessonCount_one: '{{count, number}} lesson',
  lessonCount_other: '{{count, number}} lessons',
  sampleSize: 'From {{segments}} in {{lessons}}',
  minutesOver: '+{{minutes}} min',
  minutesUnder: '−{{minutes}} min',
  onTime: 'On time',
  tooFew: {
    title: 'Too few lessons so far',
    message: 'Patterns appear here once you have taught {{minimum}} lessons.',
    classMessage: 'Patterns appear here once you have taught {{minimum}} lessons to this class.',
    progress: '{{count}} of {{minimum}} taught',
    back: 'Back to lessons',
    showAll: 'Show all classes',
    rated:
      'Too few lessons so far. Rate {{minimum}} lessons to see this; you have rated {{count}}.',
    timed:
      'Too few lessons so far. Teach {{minimum}} lessons with the timer to see this; you have timed {{count}}.',
  },
  trend: {
    title: 'Engagement over time',
    summary:
      'Your {{frequency}} average went from {{firstRating}} ({{firstPeriod}}) to {{lastRating}} ({{lastPeriod}}).',
    frequency: {
      day: 'daily',
      week: 'weekly',
      month: 'monthly',
      quarter: 'quarterly',
      year: 'yearly',
    },
    singleDay: 'These lessons are all on one day. Rate a lesson on another day to see a trend.',
    weekOf: 'Week of {{date}}',
    monthRange: '{{firstMonth}}–{{lastMonth}}',
    showFigures: 'Show figures',
    hideFigures: 'Hide figures',
  },
  engagement: {
    title: 'Engagement by intent',
    summary: 'Average rating, from 1 (Disengaged) to 5 (Highly engaged).',
  },
  overrun: {
    title: 'Overrun by intent',
    summary: 'Average minutes a segment ran over (+) or under (−) its plan.',
  },
  checkpoints: {
    title: 'Checkpoints mapped most',
    sourceLabel: 'Count checkpoints in',
    sources: { barriers: 'Barriers', segments: 'Plans' },
    empty: {
      barriers: 'None yet. Map a barrier to a checkpoint in Reflect to see it here.',
      segments: 'None yet. Link a segment to a checkpoint, then teach it, to see it here.',
    },
    count_one: '{{count, number}} time',
    count_other: '{{count, number}} times',
    sampleSize: {
      barriers_one: 'From {{count, number}} barrier with checkpoints',
      barriers_other: 'From {{count, number}} barriers with checkpoints',
      segments_one: 'From {{count, number}} segment with checkpoints',
      segments_other: 'From {{count, number}} segments with checkpoints',
    },
  },
} as const;
