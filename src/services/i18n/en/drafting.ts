export const drafting = {
  form: {
    title: 'Draft with AI',
    introduction:
      'Say what your class should learn. You get timed segments with activities and materials, all yours to edit.',
    targetHint: '{{min}} to {{max}}',
    privacy: 'Nothing is saved until you accept the draft.',
  },
  progress: {
    title: 'Drafting your lesson',
    outline: 'Planning the outline',
    segment: 'Writing segment {{position}} of {{total}}',
  },
  preview: {
    title: 'Your draft is ready',
    caution: 'Written by AI. Check facts and safety first.',
    materials: 'Materials: {{materials}}',
    checkpoints: 'UDL {{ids}}',
    accept: 'Accept',
    regenerate: 'Regenerate',
  },
  failed: "Couldn't build a plan, try again",
  saveFailed: "Couldn't save. Your draft is still here, so you can try again.",
  acceptDialog: {
    title_one: 'This lesson already has {{count}} segment',
    title_other: 'This lesson already has {{count}} segments',
    message:
      'Add the draft to the end, or replace the plan? Replacing deletes the current segments, with any timings and ratings.',
    fullMessage:
      'A lesson can have up to {{max}} segments, so the draft can only replace the plan. Replacing deletes the current segments, with any timings and ratings.',
    append: 'Add to the end',
    replace: 'Replace the plan',
  },
  unavailable: {
    message:
      'You can still plan this lesson yourself. Everything else in Lesson Arc works without AI.',
    backToLesson: 'Back to the lesson',
  },
} as const;
