import { clockStepS, roundAxis, roundStep, ticksWithin, widen } from '../../domain/chart/axis';
import type { ChartPoint } from '../../domain/chart/peakSummary';
import { clamp, type Range } from '../../domain/numbers';
import type { Measure } from '../../domain/ride/types';
import type { Units } from '../../domain/settings';
import { formatNumber } from '../../lib/format';
import { SCALES } from '../../lib/units';
import { figureWidth } from '../ui/figureSize';
import { distanceTickLabel, timeTickLabel } from './chartWording';

export interface ChartData {
  measure: Measure;
  /** Thinned, and in order of `x`. */
  points: readonly ChartPoint[];
  along: 'time' | 'distance';
  /** From zero to the last point, unless given. */
  xRange?: Range;
  units: Units;
}

export interface ChartFrame {
  width: number;
  height: number;
  fontPt: number;
}

interface Tick {
  at: number;
  label: string;
}

interface XTick extends Tick {
  labelLeft: number;
  labelWidth: number;
}

/** Positions are pixels from the top left corner. */
export interface ChartLayout {
  plot: { left: number; right: number; top: number; bottom: number };
  yTicks: Tick[];
  xTicks: XTick[];
  toX(x: number): number;
  toY(siValue: number): number;
}

export const LINE_HEIGHT_EM = 1.3;

/** Room around the plot for the widest line and the dot on it. */
export const PLOT_MARGIN = 9;

const MAX_SECTIONS = 5;

/** Rounding can make a step 2.5 times as long, so asking for fewer than three could leave none. */
const X_STEPS = { min: 3, max: 6 };

/** 10 km/h, and eight times the elevation arrow's margin. */
const LEAST_SI_RANGE = { speed: 2.7, elevation: 16 };

/** In seconds or metres. */
const LEAST_X_RANGE = 30;

export function minChartHeight(fontPt: number): number {
  return 80 + 6 * fontPt;
}

/** The half em is for the capitals of day names, and keeps neighbours apart. */
function widthOf(label: string, fontPt: number): number {
  return figureWidth({ value: label, unit: '' }, fontPt) + fontPt / 2;
}

type YAxis = Omit<ChartLayout['plot'], 'right'> & Pick<ChartLayout, 'yTicks' | 'toY'>;

/** A round axis for `values`, in their own unit, and the edges that its labels leave the plot. */
export function layOutYAxis(values: Range, maxSections: number, frame: ChartFrame): YAxis {
  const lineHeight = frame.fontPt * LINE_HEIGHT_EM;
  const top = Math.ceil(Math.max(PLOT_MARGIN, lineHeight / 2));
  const bottom = Math.floor(frame.height - lineHeight - top);
  const sections = Math.min(maxSections, Math.floor((bottom - top) / (1.4 * lineHeight)));
  const axis = roundAxis(values, sections);
  const toY = (value: number): number => bottom - shareOf(axis, value) * (bottom - top);
  const yTicks = axis.ticks.map((tick) => ({ at: toY(tick), label: formatNumber(tick) }));
  const widest = Math.max(...yTicks.map(({ label }) => widthOf(label, frame.fontPt)));
  return { left: Math.ceil(widest) + PLOT_MARGIN, top, bottom, yTicks, toY };
}

/** Centres a label beneath its tick, as far as the chart's edges allow. */
export function placeXTick(at: number, label: string, { width, fontPt }: ChartFrame): XTick {
  const labelWidth = widthOf(label, fontPt);
  return { at, label, labelWidth, labelLeft: clamp(at - labelWidth / 2, 0, width - labelWidth) };
}

export function layOutChart(data: ChartData, frame: ChartFrame): ChartLayout {
  const { width, fontPt } = frame;
  const { perSi } = SCALES[data.measure][data.units];
  const { min, max } = valueRange(data);
  const shown = { min: min * perSi, max: max * perSi };
  const { left, top, bottom, yTicks, toY } = layOutYAxis(shown, MAX_SECTIONS, frame);
  const right = width - PLOT_MARGIN;
  const lastX = data.points[data.points.length - 1]?.x ?? 0;
  const xRange = data.xRange ?? { min: 0, max: Math.max(lastX, LEAST_X_RANGE) };
  const toX = (x: number): number => left + shareOf(xRange, x) * (right - left);

  function fitXTicks(count: number): XTick[] {
    const ticks = xTicksOf(data, xRange, count).map(({ at, label }) =>
      placeXTick(toX(at), label, frame),
    );
    const [first, second] = ticks;
    const needed = Math.max(...ticks.map(({ labelWidth }) => labelWidth)) + fontPt;
    const isCrowded = first && second && second.at - first.at < needed;
    return isCrowded && count > X_STEPS.min ? fitXTicks(count - 1) : withoutOverlaps(ticks);
  }

  return {
    plot: { left, right, top, bottom },
    yTicks,
    xTicks: fitXTicks(X_STEPS.max),
    toX,
    toY: (siValue) => toY(siValue * perSi),
  };
}

function valueRange({ measure, points }: ChartData): Range {
  const values = points.flatMap(({ y, threshold = y }) => [y, threshold]);
  if (measure === 'speed' || values.length === 0) values.push(0);
  return widen({ min: Math.min(...values), max: Math.max(...values) }, LEAST_SI_RANGE[measure]);
}

function xTicksOf({ along, units }: ChartData, range: Range, count: number): Tick[] {
  const least = (range.max - range.min) / count;
  if (along === 'time') {
    const stepS = clockStepS(least);
    return ticksWithin(range, stepS).map((at) => ({ at, label: timeTickLabel(at, stepS) }));
  }
  const { perSi } = SCALES.distance[units];
  const stepM = roundStep(least * perSi) / perSi;
  return ticksWithin(range, stepM).map((at) => ({ at, label: distanceTickLabel(at, units) }));
}

function withoutOverlaps(ticks: XTick[]): XTick[] {
  let freeFrom = 0;
  return ticks.filter(({ labelLeft, labelWidth }) => {
    if (labelLeft < freeFrom) return false;
    freeFrom = labelLeft + labelWidth;
    return true;
  });
}

function shareOf({ min, max }: Range, value: number): number {
  return clamp((value - min) / (max - min), 0, 1);
}

/** With more than this, the gaps would leave little of a thinned line. */
const MAX_BREAKS = 16;

/** The index of each point that opens a new segment. */
export function breaksIn(points: readonly ChartPoint[]): number[] {
  const breaks = points.flatMap(({ segment }, index) =>
    index > 0 && segment !== points[index - 1]?.segment ? [index] : [],
  );
  return breaks.length > MAX_BREAKS ? [] : breaks;
}

/** A line that climbs and falls the plot's height more often than this starts to run together. */
const CLEAR_SWEEPS = 12;
const FINEST_SHARE = 0.3;

/** The share of the chosen line width to draw with, so that hours of stops do not become a solid block. */
export function strokeShareOf(points: readonly ChartPoint[], { plot, toY }: ChartLayout): number {
  const ys = points.map(({ y }) => toY(y));
  const travel = ys.reduce((sum, y, index) => sum + Math.abs(y - (ys[index - 1] ?? y)), 0);
  return clamp((CLEAR_SWEEPS * (plot.bottom - plot.top)) / travel, FINEST_SHARE, 1);
}
