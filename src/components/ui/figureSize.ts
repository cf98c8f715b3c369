import { clamp } from '../../domain/numbers';
import type { Quantity } from '../../lib/format';
import { METRICS } from '../../theme/tokens';

// Widths of Inter's glyphs in ems, rounded up. Tabular digits all have the same one.
const DIGIT_EM = 0.65;
const NARROW_EM = 0.32;
const LETTER_EM = 0.6;
const WIDE_EM = 1;

export const FIGURE_TRACKING_EM = -0.03;
export const UNIT_GAP = 5;
export const SMALLEST_PT = METRICS.fontSize.caption;

type Shown = Pick<Quantity, 'value' | 'unit'>;

function emsOf(text: string): number {
  let ems = 0;
  for (const glyph of text) {
    if ('.,: /il'.includes(glyph)) ems += NARROW_EM;
    else if ('—m%'.includes(glyph)) ems += WIDE_EM;
    else ems += /[a-z]/.test(glyph) ? LETTER_EM : DIGIT_EM;
  }
  return ems;
}

/** A share of a font size, but never too small to read. */
export function scaledPt(pt: number, scale: number): number {
  return Math.max(SMALLEST_PT, Math.round(pt * scale));
}

export function unitPtFor(figurePt: number): number {
  return Math.min(scaledPt(figurePt, 0.4), METRICS.fontSize.heading);
}

function valueEms(value: string): number {
  return emsOf(value) + value.length * FIGURE_TRACKING_EM;
}

function unitWidth(unit: string, figurePt: number): number {
  return unit ? UNIT_GAP + emsOf(unit) * unitPtFor(figurePt) : 0;
}

/** Worked out, not measured, so that a figure has its size in the frame that first draws it. */
export function figureWidth({ value, unit }: Shown, pt: number): number {
  return valueEms(value) * pt + unitWidth(unit, pt);
}

/** The largest size, up to `wantedPt`, at which the figure and its unit fit on one line. */
export function fitFigurePt({ value, unit }: Shown, wantedPt: number, width: number): number {
  return clamp(Math.floor((width - unitWidth(unit, wantedPt)) / valueEms(value)), 1, wantedPt);
}
