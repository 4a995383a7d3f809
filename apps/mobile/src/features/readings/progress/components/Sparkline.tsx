import { boundsOf } from '@mendalong/shared/readings/axis';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { numberAt, rowsOf, runsOf } from '../chartRows';
import type { Measure } from '../measure';
import type { DateRange } from '../period';

const WIDTH = 76;
const HEIGHT = 32;
const DOT_RADIUS = 3;
const BAR_SHARE = 0.65;

interface Props {
  /** With only its points in the range. */
  measure: Measure;
  range: DateRange;
}

/** A trend with no axes, which the chart library cannot draw. Its row gives the value in words. */
export function Sparkline({ measure, range }: Props): ReactElement | null {
  const { colors, tones } = useTheme();
  const rows = rowsOf(measure, range, []);
  const lines = measure.lines.map((_points, index) =>
    runsOf(measure, rows, index).map((run) =>
      run.map((row) => ({ place: rows.indexOf(row), value: numberAt(row, `mean${index}`) ?? 0 }))
    )
  );
  const values = lines.flat(2).map(({ value }) => value);
  if (lines.every((runs) => runs.flat().length < 2)) return null;

  const { min, max } = boundsOf(measure.axis, values);
  const step = (WIDTH - 2 * DOT_RADIUS) / rows.length;
  const xOf = (place: number): number => DOT_RADIUS + (place + 0.5) * step;
  const yOf = (value: number): number =>
    DOT_RADIUS + ((HEIGHT - 2 * DOT_RADIUS) * (max - value)) / (max - min);

  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      {lines.map((runs, index) => {
        const line = runs.flat();
        const color = index === 0 ? tones.accent.ink : colors.secondary;
        if (measure.isOfDays) {
          const bars = line.map(({ place, value }) => `M${xOf(place)} ${HEIGHT}V${yOf(value)}`);
          return (
            <Path key={index} d={bars.join('')} stroke={color} strokeWidth={step * BAR_SHARE} />
          );
        }
        const last = line.at(-1);
        const strokes = runs.map((run) => {
          const corners = run.map(({ place, value }) => `${xOf(place)} ${yOf(value)}`);
          // Ending with a step of no length makes a lone value show as a dot.
          return `M${corners.join('L')}h0`;
        });
        return (
          <G key={index}>
            <Path
              d={strokes.join('')}
              fill="none"
              stroke={color}
              strokeWidth={2}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
            {last && (
              <Circle cx={xOf(last.place)} cy={yOf(last.value)} r={DOT_RADIUS} fill={color} />
            )}
          </G>
        );
      })}
    </Svg>
  );
}
