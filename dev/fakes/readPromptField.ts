/** Returns the value of a line in the prompt's data block, or the empty string if it has none. */
export function readPromptField(prompt: string, label: string): string {
  return new RegExp(`^${label}: (.*)$`, 'm').exec(prompt)?.[1] ?? '';
}
