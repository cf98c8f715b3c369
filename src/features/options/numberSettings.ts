import type { IconName } from '../../components/ui/Icon';
import { clamp } from '../../domain/numbers';
import { accept, refuse, type Parsed } from '../../domain/parsed';
import { SETTING_RANGES } from '../../domain/settings';

export type NumberSetting = keyof typeof SETTING_RANGES;

interface Description {
  title: string;
  icon: IconName;
  unit: string;
  step: number;
  hasTenths?: boolean;
  purpose: string;
}

export const NUMBER_SETTINGS: Record<NumberSetting, Description> = {
  thresholdWindowS: {
    title: 'Threshold window',
    icon: 'timer-outline',
    unit: 's',
    step: 5,
    purpose: 'The arrows compare speed and elevation with their averages over this time.',
  },
  mainFontPt: {
    title: 'Main font size',
    icon: 'text-outline',
    unit: 'pt',
    step: 1,
    purpose: 'The size of the figures on the main panes.',
  },
  trendFontPt: {
    title: 'Trend font size',
    icon: 'analytics-outline',
    unit: 'pt',
    step: 1,
    purpose: 'The size of the text on Trends and on every chart.',
  },
  lineWidthPx: {
    title: 'Line width',
    icon: 'pulse-outline',
    unit: 'px',
    step: 1,
    purpose: 'The width of the lines on the map and the charts.',
  },
  weightKg: {
    title: 'Rider weight',
    icon: 'scale-outline',
    unit: 'kg',
    step: 1,
    hasTenths: true,
    purpose: 'Calories are estimated from it. A change leaves past calories as they are.',
  },
};

/** The next round value up or down, so that 72.5 steps to 73 or 72. It stops at the limits. */
export function stepFrom(name: NumberSetting, value: number, direction: 1 | -1): number {
  const { step } = NUMBER_SETTINGS[name];
  const { min, max } = SETTING_RANGES[name];
  const steps = direction > 0 ? Math.floor(value / step) : Math.ceil(value / step);
  return clamp((steps + direction) * step, min, max);
}

/** "30 to 200 kg". */
export function describeRange(name: NumberSetting): string {
  const { min, max } = SETTING_RANGES[name];
  return `${min} to ${max} ${NUMBER_SETTINGS[name].unit}`;
}

/** Takes either decimal mark, since a phone's keypad offers only its own country's. */
export function readTypedNumber(name: NumberSetting, typed: string): Parsed<number> {
  const { unit, hasTenths } = NUMBER_SETTINGS[name];
  const { min, max } = SETTING_RANGES[name];
  const [, digits, typedUnit = unit] = /^(\d+(?:[.,]\d*)?)\s*([a-z]+)?$/i.exec(typed.trim()) ?? [];
  const value = typedUnit.toLowerCase() === unit ? Number(digits?.replace(',', '.')) : NaN;
  if (value >= min && value <= max && (hasTenths || Number.isInteger(value))) {
    return accept(Math.round(value * 10) / 10);
  }
  const wanted = hasTenths ? 'a number' : 'a whole number';
  return refuse(`Enter ${wanted} from ${describeRange(name)}`);
}
