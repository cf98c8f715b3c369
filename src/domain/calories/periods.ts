import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { localHourStartMs } from '../ride/calories';

export type Span = 'hours' | 'week' | 'month';

/** The last 24 hours, or a calendar week or month `stepsBack` before the present one. */
export interface Period {
  span: Span;
  stepsBack: number;
}

/** A local hour or day, from its first instant up to the next one's. */
export interface Slot {
  startEpochMs: number;
  endEpochMs: number;
}

const HOURS_SHOWN = 24;

const CALENDAR = {
  week: { startOf: startOfISOWeek, add: addWeeks },
  month: { startOf: startOfMonth, add: addMonths },
};

/** The period's bars, oldest first. Where the clocks change they differ in length. */
export function slotsOf({ span, stepsBack }: Period, nowMs: number): Slot[] {
  if (span === 'hours') return slotsBetween(hourEdges(nowMs));
  const { startOf, add } = CALENDAR[span];
  const start = startOf(add(startOf(nowMs), -stepsBack));
  return slotsBetween(eachDayOfInterval({ start, end: add(start, 1) }).map(Number));
}

function hourEdges(nowMs: number): number[] {
  // No record begins in the future, so the present hour may end at this instant.
  let edgeMs = nowMs + 1;
  const edges = [edgeMs];
  while (edges.length <= HOURS_SHOWN) edges.unshift((edgeMs = localHourStartMs(edgeMs - 1)));
  return edges;
}

function slotsBetween(edges: readonly number[]): Slot[] {
  return edges.flatMap((startEpochMs, index) => {
    const endEpochMs = edges[index + 1];
    return endEpochMs === undefined ? [] : { startEpochMs, endEpochMs };
  });
}
