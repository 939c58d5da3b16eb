export const guidelines = {
  overline: 'CAST UDL Guidelines 3.0',
  search: 'Search by word or number',
  resultCount_one: '{{count}} checkpoint found',
  resultCount_other: '{{count}} checkpoints found',
  noResultsTitle: 'No checkpoints match',
  noResultsMessage: 'Try a word such as “feedback”, or a number such as 7.1.',
  showAll: 'Show all checkpoints',
  principles: {
    engagement: 'Why learners take part',
    representation: 'What learners take in',
    action_expression: 'How learners show what they know',
  },
  detail: {
    title: 'Checkpoint {{id}}',
    castText: "CAST's wording",
    ownText: "Lesson Arc's wording",
    description: 'What it means',
    strategies: 'Try tomorrow',
    related: 'More in {{guideline}}',
  },
  attribution: {
    title: 'Whose words are these?',
    authorship:
      "The numbers and titles are CAST's. The descriptions and strategies are Lesson Arc's own: an AI model wrote them, and teachers have not reviewed them.",
    terminology: 'Version 3.0 calls checkpoints “considerations”.',
  },
  field: {
    label: 'UDL checkpoints',
    link: 'Link checkpoints',
    unlink: 'Unlink {{id}} {{title}}',
    selectedCount: '{{count}} linked',
    selectedIds: 'Linked: {{ids}}',
  },
} as const;
