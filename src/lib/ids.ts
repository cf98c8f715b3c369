/** The leading word keeps a spreadsheet from reading an id as a number or a formula. */
export function newId(kind: 'ride' | 'route' | 'poi'): string {
  return `${kind}-${Date.now().toString(36)}${Math.random().toString(36).slice(2, 10)}`;
}
