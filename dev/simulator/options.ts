import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/settings';

const OFF_OR_ON = ['0', '1'] as const;

/** The URL parameters that choose from a list. The first of each list is the default. */
const CHOICES = {
  ride: ['town', 'km', 'surge', 'steady', 'recording'],
  rate: ['1', '10', '60'],
  permission: ['ask', 'granted', 'denied', 'approximate', 'off'],
  signal: ['good', 'weak', 'none'],
  data: ['sample', 'empty', 'extreme'],
  offline: OFF_OR_ON,
  fullDisk: OFF_OR_ON,
  stray: OFF_OR_ON,
} as const;

const SETTING_PREFIX = 'set.';

export type Options = { -readonly [Name in keyof typeof CHOICES]: (typeof CHOICES)[Name][number] };

/** Throws on a value that is not on offer, so that a typo cannot pass for a default. */
export function readOptions(params: URLSearchParams): Options {
  const lists: Record<string, readonly string[]> = CHOICES;
  const chosen = Object.entries(lists).map(([name, choices]) => {
    const value = params.get(name);
    if (value !== null && !choices.includes(value)) {
      throw new Error(`The address has ${name}=${value}. Use one of: ${choices.join(', ')}.`);
    }
    return [name, value ?? choices[0]];
  });
  return Object.fromEntries(chosen) as Options;
}

/** Reads `set.mainFontPt=72&set.speedBeep=true` and the like, and takes them out of `params`. */
export function takeSettings(params: URLSearchParams): Partial<Settings> {
  const given = [...params].filter(([param]) => param.startsWith(SETTING_PREFIX));
  for (const [param] of given) params.delete(param);
  return Object.fromEntries(
    given.map(([param, text]) => {
      const name = param.slice(SETTING_PREFIX.length);
      const value = readLike(DEFAULT_SETTINGS[name as keyof Settings], text);
      if (value === undefined)
        throw new Error(`The address has ${param}=${text}, which is no setting.`);
      return [name, value];
    }),
  );
}

function readLike(example: unknown, text: string): unknown {
  switch (typeof example) {
    case 'boolean':
      return { true: true, 1: true, false: false, 0: false }[text];
    case 'number':
      return Number(text) || undefined;
    case 'string':
      return text;
    default:
      return undefined;
  }
}
