import { figureWidth, scaledPt, SMALLEST_PT } from '../../components/ui/figureSize';
import { clamp } from '../../domain/numbers';
import { METRICS } from '../../theme/tokens';

export interface StripLayout {
  /** Speed fills the left, with distance above elevation beside it. */
  isStacked: boolean;
  speedPt: number;
  otherPt: number;
}

type Values = Record<'speed' | 'distance' | 'elevation', string>;

/** The map needs its room, so its figures are a little smaller than the tiles'. */
const SHARE_OF_MAIN_FONT = 0.8;

/** Three figures side by side cannot grow past this on a phone. */
const LARGEST_IN_A_ROW_PT = 34;

const SHARE_BESIDE_SPEED = 0.55;

/** Room is kept for these, so that the size holds still as a ride gains its usual digits. */
export const USUAL_VALUES: Values = { speed: '00.0', distance: '00.00', elevation: '000' };

export const ARROW_GAP = METRICS.space.xs;

export function arrowSizeFor(pt: number): number {
  return clamp(Math.round(pt * 0.85), 18, 36);
}

/** `width` is the room inside the strip's padding. */
export function stripLayout(values: Values, mainFontPt: number, width: number): StripLayout {
  const wantedPt = scaledPt(mainFontPt, SHARE_OF_MAIN_FONT);
  const isStacked = wantedPt > LARGEST_IN_A_ROW_PT;

  function widthOf(name: keyof Values, pt: number, hasArrow: boolean): number {
    const widths = [values[name], USUAL_VALUES[name]].map((value) =>
      figureWidth({ value, unit: isStacked && name !== 'speed' ? 'km' : '' }, pt),
    );
    return Math.max(...widths) + (hasArrow ? ARROW_GAP + arrowSizeFor(pt) : 0);
  }

  for (let speedPt = wantedPt; ; speedPt--) {
    const otherPt = isStacked ? Math.round(speedPt * SHARE_BESIDE_SPEED) : speedPt;
    const others = [widthOf('distance', otherPt, false), widthOf('elevation', otherPt, true)];
    const columns = isStacked ? [Math.max(...others)] : others;
    const needed = columns.reduce(
      (sum, column) => sum + METRICS.space.sm + column,
      widthOf('speed', speedPt, true),
    );
    if (needed <= width || speedPt === SMALLEST_PT) return { isStacked, speedPt, otherPt };
  }
}
