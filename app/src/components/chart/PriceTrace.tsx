import { useId, type ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useColors } from '../../theme/ThemeContext';
import type { ColorRole } from '../../theme/tokens';
import type { Trace } from './scale';

interface Props extends Trace {
  color: ColorRole;
  weight: number;
}

export function PriceTrace({ line, area, endX, endY, color: role, weight }: Props): ReactElement {
  const color = useColors()[role];
  const washId = `wash${useId().replace(/\W/g, '')}`;
  return (
    <>
      <Defs>
        <LinearGradient id={washId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.22} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={area} fill={`url(#${washId})`} />
      <Path
        d={line}
        fill="none"
        stroke={color}
        strokeWidth={weight}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={endX} cy={endY} r={weight + 1.5} fill={color} />
    </>
  );
}
