export const MAX_TRACK_NAME_LENGTH = 200;
export const MAX_POI_NAME_LENGTH = 80;

/** One trimmed line of a bounded length, typed or from a file. Empty when the text holds no name. */
export function tidyName(text: string, maxLength: number): string {
  const line = text.replace(/[\s\u0000-\u001f\u200b]+/g, ' ').trim();
  // Cut by whole characters, of at most two units each, without spreading a file's megabytes.
  return [...line.slice(0, 2 * maxLength)].slice(0, maxLength).join('').trimEnd();
}
