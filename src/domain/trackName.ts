export const MAX_NAME_LENGTH = 200;

/** One trimmed line of a bounded length, whether it was typed or came from a file. */
export function tidyName(text: string): string {
  const line = text.replace(/[\s\0-\x1F]+/g, ' ').trim();
  return line
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '') // Half of an emoji that the limit cut in two.
    .trimEnd();
}
