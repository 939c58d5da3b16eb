import { createQuickNoteSchema } from '@/domain/run';

it.each([
  ['blank text', '', ' \n ', false],
  ['text that fills an empty note', '', 'a'.repeat(5000), true],
  ['text that fills the rest of a note', 'a'.repeat(4990), 'b'.repeat(9), true],
  ['text that would overflow the note', 'a'.repeat(4990), 'b'.repeat(10), false],
])('validates %s', (_name, storedNote, text, expected) => {
  expect(createQuickNoteSchema(storedNote).safeParse({ text }).success).toBe(expected);
});
