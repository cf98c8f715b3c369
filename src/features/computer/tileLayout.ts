import { fitFigurePt } from '../../components/ui/figureSize';
import { METRICS } from '../../theme/tokens';

export const TILE_GAP = METRICS.space.sm;

export interface TileLayout {
  columns: 1 | 2;
  isNarrow: boolean;
  padding: number;
  innerWidth: number;
}

const USUAL_FIGURE = { value: '88.88', unit: 'km' };

/** Two columns are kept while a usual figure stays within this share of the chosen size. */
const LEAST_SHARE = 0.88;

const NARROW_WIDTH = 340;

/** Depends on no live value, so the tiles never reflow in the middle of a ride. */
export function layOutTiles(width: number, mainFontPt: number): TileLayout {
  const isNarrow = width < NARROW_WIDTH;
  const padding = isNarrow ? METRICS.space.md : METRICS.space.lg;
  const rim = 2 * (padding + 1);
  const halfWidth = (width - TILE_GAP) / 2 - rim;
  return fitFigurePt(USUAL_FIGURE, mainFontPt, halfWidth) >= mainFontPt * LEAST_SHARE
    ? { columns: 2, isNarrow, padding, innerWidth: halfWidth }
    : { columns: 1, isNarrow, padding, innerWidth: width - rim };
}
