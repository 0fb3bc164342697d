import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { MARK } from '../theme/mark';
import { useColors } from '../theme/ThemeContext';

export function BelfryMark({ size }: { size: number }): ReactElement {
  const { link } = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
        <Path
          d={MARK.arch}
          fill="none"
          stroke={link}
          strokeWidth={MARK.archWidth}
          strokeLinecap="round"
        />
        <Path d={MARK.bell} fill={link} />
      </Svg>
    </View>
  );
}
