import fc from 'fast-check';
import { slotsOf, type Span } from '../../../domain/calories/periods';
import { SETTING_RANGES } from '../../../domain/settings';
import { layOutBars } from '../barLayout';

test('at any trend font and phone width, labels keep apart and bars stay inside the axis', () => {
  const fits = fc.property(
    fc.constantFrom<Span>('hours', 'week', 'month'),
    fc.nat(24 * 365),
    fc.nat(9000),
    fc.integer(SETTING_RANGES.trendFontPt),
    fc.integer({ min: 254, max: 400 }),
    (span, hour, kcal, fontPt, width) => {
      const slots = slotsOf({ span, stepsBack: 0 }, Date.UTC(2027, 0, 1, hour));
      const bars = slots.map((slot) => ({ ...slot, kcal }));
      const { xTicks, plot, toY } = layOutBars(span, bars, { width, height: 200, fontPt });
      const edges = xTicks.flatMap((tick) => [tick.labelLeft, tick.labelLeft + tick.labelWidth]);
      const across = [0, ...edges, width].map(Math.round);
      expect(xTicks.length).toBeGreaterThan(0);
      expect(across).toEqual([...across].sort((a, b) => a - b));
      expect(toY(kcal)).toBeGreaterThanOrEqual(plot.top);
    },
  );
  fc.assert(fits, { seed: 8, numRuns: 500 });
});
