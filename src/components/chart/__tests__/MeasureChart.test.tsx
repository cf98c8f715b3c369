import { fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Path } from 'react-native-svg';
import type { ChartPoint } from '../../../domain/chart/peakSummary';
import { MeasureChart } from '../MeasureChart';

beforeEach(() => void jest.useFakeTimers());

function draw(points: ChartPoint[]) {
  render(
    <GestureHandlerRootView>
      <MeasureChart
        measure="elevation"
        points={points}
        along="time"
        units="metric"
        fontPt={12}
        lineWidth={4}
      />
    </GestureHandlerRootView>,
  );
  fireEvent(screen.getByRole('img'), 'layout', {
    nativeEvent: { layout: { width: 324, height: 180 } },
  });
}

// A browser forgives a bad path; the phones' parsers throw.
test('every path is plain numbers, wherever the pauses fall', () => {
  const anySteps = fc.array(fc.tuple(fc.nat(2), fc.integer({ min: -9, max: 9 }), fc.boolean()), {
    minLength: 1,
  });
  const isValid = fc.property(anySteps, fc.boolean(), (steps, hasThreshold) => {
    let x = 0;
    let segment = 0;
    draw(
      steps.map(([step, y, isBreak]) => ({
        x: (x += step),
        y,
        segment: (segment += Number(isBreak)),
        threshold: hasThreshold ? y / 2 : undefined,
      })),
    );
    for (const { props } of screen.UNSAFE_getAllByType(Path)) {
      const commands = props.d.replace(/-?[\d.]+(e-\d+)?/g, '#').replaceAll(' ', '');
      expect(commands).toMatch(/^M##([ML]##|[HV]#)*$/i);
    }
    screen.unmount();
  });
  fc.assert(isValid, { seed: 4, numRuns: 60 });
});

test('a chart with nothing to draw says so', () => {
  draw([]);
  expect(screen.getByText('No elevation recorded')).toBeVisible();
});
