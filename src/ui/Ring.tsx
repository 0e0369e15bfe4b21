import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

/** The ring is drawn in a 36-unit square and scaled to `size`. */
const VIEW_BOX_SIZE = 36;
const STROKE_WIDTH = 3.5;
const CENTER = VIEW_BOX_SIZE / 2;
const RADIUS = (VIEW_BOX_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

interface RingProps {
  /** 0 to 1, drawn clockwise from the top. */
  fraction: number;
  color: string;
  size: number;
}

export function Ring({ fraction, color, size }: RingProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
      <Circle {...CIRCLE} stroke={color} strokeOpacity={0.16} />
      <Circle
        {...CIRCLE}
        stroke={color}
        strokeLinecap="round"
        strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
        transform={`rotate(-90 ${CENTER} ${CENTER})`}
      />
    </Svg>
  );
}
