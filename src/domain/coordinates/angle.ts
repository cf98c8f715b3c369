/** Half of a position, and how it was written. */
export interface Angle {
  degrees: number;
  axis: 'lat' | 'lon' | undefined;
  hasLabel: boolean;
  letter: 'before' | 'after' | 'none';
  hasDegreeMark: boolean;
  hasFraction: boolean;
  /** 1 for degrees alone, 2 with minutes, 3 with seconds. */
  partCount: number;
}

const AXES: Record<string, Angle['axis']> = {
  φ: 'lat',
  n: 'lat',
  s: 'lat',
  λ: 'lon',
  e: 'lon',
  w: 'lon',
};

const FRAME = /^([φλ])?(?:([nsew])[:=]? ?)?([+-])?(\d.*?) ?([nsew])? ?([φλ])?$/;

const NUMBER = '(\\d{1,3}(?:[.,]\\d+)?)';

const FIGURES = new RegExp(
  `^${NUMBER}(?: ?°|(?: ?° ?|[ :-])${NUMBER}(?: ?'|(?: ?' ?|[ :-])${NUMBER}(?: ?["'])?)?)?$`,
);

/** Takes text in the spelling that `withOneSpelling` leaves. */
export function readAngle(text: string): Angle | null {
  const [, labelBefore, before, sign, figures = '', after, labelAfter] = FRAME.exec(text) ?? [];
  const parts = FIGURES.exec(figures)?.slice(1).filter(Boolean);
  if (!parts || (before && after) || (labelBefore && labelAfter)) return null;

  const [whole = 0, minutes = 0, seconds = 0] = parts.map((part) => Number(part.replace(',', '.')));
  if (minutes >= 60 || seconds >= 60 || parts.slice(0, -1).some(hasFraction)) return null;

  const letter = before ?? after ?? '';
  const labelled = AXES[labelBefore ?? labelAfter ?? ''];
  const isSouthOrWest = letter === 's' || letter === 'w';
  if (letter && labelled && AXES[letter] !== labelled) return null;
  if (letter && sign && (sign === '-') !== isSouthOrWest) return null;
  // Without a letter, "12-05-27" is a date and "10-12" a pair of house numbers.
  if (!letter && figures.includes('-')) return null;

  const size = whole + minutes / 60 + seconds / 3600;
  return {
    degrees: size > 0 && (isSouthOrWest || sign === '-') ? -size : size,
    axis: labelled ?? AXES[letter],
    hasLabel: labelled !== undefined,
    letter: (before && 'before') || (after && 'after') || 'none',
    hasDegreeMark: figures.includes('°'),
    hasFraction: hasFraction(figures),
    partCount: parts.length,
  };
}

function hasFraction(figures: string): boolean {
  return /[.,]/.test(figures);
}
