import type { ReactElement } from 'react';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Line, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { numberAt, type ChartRow } from '../chartRows';
import type { DrawingProps } from './LineDrawing';

/** A day of zero still shows, unlike a day with no entry. */
const LEAST_HEIGHT = 2;
const UNFINISHED_OPACITY = 0.35;

/**
 * The library's bars take no guide lines. So each of its bars is a track as high as the axis, on
 * which the day's value and the guides are drawn.
 */
export function BarDrawing(props: DrawingProps): ReactElement {
  const { look, measure, rows, guides, bounds, labelOf } = props;
  const { colors, tones } = useTheme();

  function drawDay({ bar, radius }: BarChartRenderBarProps<ChartRow>): ReactElement {
    const { x, y, width, height, raw, dataIndex } = bar;
    const heightOf = (level: number): number => (height * level) / bounds.max;
    const value = numberAt(raw, 'mean0');
    const filled = Math.max(heightOf(value ?? 0), LEAST_HEIGHT);
    const isUnfinished = measure.isUnfinished && dataIndex === rows.length - 1;
    return (
      <G>
        <Rect x={x} y={y} width={width} height={height} rx={radius} fill={colors.field} />
        {value !== null && (
          <Rect
            x={x}
            y={y + height - filled}
            width={width}
            height={filled}
            rx={radius}
            fill={tones.accent.ink}
            fillOpacity={isUnfinished ? UNFINISHED_OPACITY : 1}
            stroke={isUnfinished ? tones.accent.ink : 'none'}
          />
        )}
        {guides.map(({ level, color, dashes }, index) => {
          if (numberAt(raw, `guide${index}`) === null) return null;
          const at = y + height - heightOf(level);
          const isOnBar = value !== null && value > level;
          return (
            <Line
              key={index}
              x1={x}
              x2={x + width}
              y1={at}
              y2={at}
              stroke={isOnBar ? colors.card : color}
              strokeWidth={1.5}
              strokeDasharray={dashes}
            />
          );
        })}
      </G>
    );
  }

  return (
    <BarChart<ChartRow>
      {...look}
      data={rows.map((row) => ({ ...row, track: bounds.max }))}
      xKey="date"
      yKey="track"
      yDomain={bounds}
      yTickCount={3}
      barWidthRatio={0.8}
      barRadius={4}
      renderBar={drawDay}
      formatXLabel={(date) => labelOf(String(date))}
      showHorizontalGridLines={false}
    />
  );
}
