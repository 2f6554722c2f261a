import Svg, { Line, Path, Rect } from 'react-native-svg';
import { Colors } from '../../constants/Colors';
import { useSamples } from '../../hooks/useSamples';
import { ANALOG_MAX } from '../../model/pins';
import type { PinConfig } from '../../model/types';

const WIDTH = 120;
const HEIGHT = 64;
const FRAME = { width: '100%', height: HEIGHT, viewBox: `0 0 ${WIDTH} ${HEIGHT}` };

interface Props {
  pin: PinConfig;
  /** The reading, from 0 to 1. */
  share: number;
  color: string;
}

// Room for the line's own width at 0 and at 1023.
const CHART_MARGIN = 30;

/** Drawn in the data's own units: a sample across, a count up. The newest is at the right. */
export function Chart({ pin: { id, windowSize }, color }: Props) {
  const values = useSamples(id, windowSize);
  const first = windowSize - values.length;
  const path = values
    .map((value, index) => `${index ? 'L' : 'M'}${first + index} ${ANALOG_MAX - value}`)
    .join('');
  const box = { x: 0, y: -CHART_MARGIN, width: windowSize - 1, height: ANALOG_MAX + 2 * CHART_MARGIN };
  return (
    <Svg {...FRAME} viewBox={Object.values(box).join(' ')} preserveAspectRatio="none">
      <Rect {...box} fill={Colors.ground} />
      <Path d={path} fill="none" stroke={color} strokeWidth={2} vectorEffect="non-scaling-stroke" />
    </Svg>
  );
}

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
  );
}

const BAR = { x: 0, y: 16, height: 26 };
const TICKS = [0.5, 30, 60, 90, 119.5].map((x) => `M${x} 46v8`).join('');

export function Meter({ share, color }: Props) {
  return (
    <Svg {...FRAME} preserveAspectRatio="none">
      <Rect {...BAR} width={WIDTH} fill={Colors.rule} />
      <Rect {...BAR} width={WIDTH * share} fill={color} />
      <Path d={TICKS} stroke={Colors.inactive} />
    </Svg>
  );
}
