import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { Colors } from '../../constants/Colors';
import { Space } from '../../constants/Layout';
import { useSamples } from '../../hooks/useSamples';
import { ANALOG_MAX } from '../../model/pins';
import { pathOf, spanOf } from '../../model/trace';
import type { PinConfig } from '../../model/types';
import { Text } from '../Common/Text';

const WIDTH = 120;
const HEIGHT = 64;
const FRAME = { width: '100%', height: HEIGHT, viewBox: `0 0 ${WIDTH} ${HEIGHT}` };

interface Props {
  /** The reading, from 0 to 1. */
  share: number;
  color: string;
}

// These two stay as they are while readings come.
const ScaleEnds = memo(function ScaleEnds({ style }: { style: ViewStyle }) {
  return (
    <View style={style}>
      <Text variant="caption">0</Text>
      <Text variant="caption">{ANALOG_MAX}</Text>
    </View>
  );
});

const Span = memo(function Span({ text }: { text: string }) {
  return (
    <Text variant="caption" style={styles.span}>
      {text}
    </Text>
  );
});

// Room for the line's own width at 0 and at 1023.
const CHART_MARGIN = 30;

const briefSpanOf = (ms: number) =>
  ms < 120_000 ? `${Math.max(1, Math.round(ms / 1000))} s` : `${Math.round(ms / 60_000)} min`;

/** Time runs to the right, and ends at the newest reading. */
export const Chart = memo(function Chart({
  pin: { id, windowSize },
  color,
  isCurrent,
}: {
  pin: PinConfig;
  color: string;
  isCurrent: boolean;
}) {
  const points = useSamples(id, windowSize);
  const span = spanOf(points, windowSize);
  const width = span ?? 1;
  const box = [-width, -CHART_MARGIN, width, ANALOG_MAX + 2 * CHART_MARGIN];
  return (
    <View style={styles.chart}>
      <ScaleEnds style={styles.upright} />
      <View style={styles.plot}>
        <Svg {...FRAME} viewBox={box.join(' ')} preserveAspectRatio="none">
          <Path
            d={pathOf(points)}
            fill="none"
            stroke={color}
            strokeWidth={2}
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
      </View>
      <Span text={span === null ? ' ' : `${isCurrent ? 'Last' : 'Over'} ${briefSpanOf(span)}`} />
    </View>
  );
});

const PIVOT = { x: WIDTH / 2, y: HEIGHT - 6 };
const RADIUS = 50;

function onDial(share: number, radius: number) {
  return { x: PIVOT.x - radius * Math.cos(share * Math.PI), y: PIVOT.y - radius * Math.sin(share * Math.PI) };
}

function arcTo(share: number): string {
  const [start, end] = [onDial(0, RADIUS), onDial(share, RADIUS)];
  return `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

export function Gauge({ share, color }: Props) {
  const tip = onDial(share, RADIUS - 12);
  return (
    <View style={styles.gauge}>
      <Svg {...FRAME}>
        <Path d={arcTo(1)} fill="none" stroke={Colors.rule} strokeWidth={10} />
        <Path d={arcTo(share)} fill="none" stroke={color} strokeWidth={10} />
        <Line
          x1={PIVOT.x}
          y1={PIVOT.y}
          x2={tip.x}
          y2={tip.y}
          stroke={Colors.muted}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      <ScaleEnds style={styles.level} />
    </View>
  );
}

const BAR = { x: 0, y: 24, height: 26 };
const TICKS = [0.5, 30, 60, 90, 119.5].map((x) => `M${x} 54v8`).join('');

export function Meter({ share, color }: Props) {
  return (
    <>
      <Svg {...FRAME} preserveAspectRatio="none">
        <Rect {...BAR} width={WIDTH} fill={Colors.rule} />
        <Rect {...BAR} width={WIDTH * share} fill={color} />
        <Path d={TICKS} stroke={Colors.inactive} />
      </Svg>
      <ScaleEnds style={styles.level} />
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', flexWrap: 'wrap', columnGap: Space.tiny, marginTop: Space.tiny },
  plot: { flex: 1, backgroundColor: Colors.ground },
  span: { width: '100%', textAlign: 'right' },
  gauge: { width: WIDTH, maxWidth: '100%', alignSelf: 'center' },
  upright: { flexDirection: 'column-reverse', justifyContent: 'space-between', alignItems: 'flex-end' },
  level: { flexDirection: 'row', justifyContent: 'space-between' },
});
