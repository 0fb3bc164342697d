import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { useColors } from '../../theme/ThemeContext';
import { corner, tint } from '../../theme/tokens';

const SWING = {
  animationName: {
    from: { transform: [{ rotate: '-10deg' }] },
    to: { transform: [{ rotate: '10deg' }] },
  },
  animationDuration: '450ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} satisfies CSSAnimationProperties;

export function SwingingBell({ size }: { size: number }): ReactElement {
  const backgroundColor = tint(useColors().down);
  return (
    <View style={[styles.halo, { backgroundColor, padding: size / 4 }]}>
      <View style={[styles.halo, { backgroundColor, padding: size / 2.5 }]}>
        <Animated.View style={!useReducedMotion() && SWING}>
          <Icon name="bellRing" color="down" size={size} />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ halo: { alignSelf: 'center', borderRadius: corner.pill } });
