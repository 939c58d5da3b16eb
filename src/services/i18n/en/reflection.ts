export const reflection = {
  barrierEditor: {
    addTitle: 'New barrier',
    editTitle: 'Edit barrier',
    description: 'What got in the way?',
    descriptionPlaceholder: 'Something in the task, the materials or the room',
    segment: 'Segment',
    wholeLesson: 'Whole lesson',
    segmentOption: '{{position}}. {{title}}',
    learners: 'Learners affected',
    learnersHint: 'A group, not names',
    learnersPlaceholder: 'Such as “students new to English”',
    solution: 'Solution',
    solutionPlaceholder: 'What will you change next time?',
    strategies: 'Start from a strategy',
    strategiesHint: 'Tick to add it to your solution',
    delete: 'Delete barrier',
    deleteTitle: 'Delete this barrier?',
    deleteMessage: 'Its solution and linked checkpoints go with it.',
    deleteFindingMessage:
      'Its solution and linked checkpoints go with it. The finding it came from opens again in your analysis.',
  },
} as const;
