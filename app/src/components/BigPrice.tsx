import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorRole } from '../theme/tokens';
import { TEXT_STYLES } from '../theme/typography';
import { Text } from './Text';

/** A little over the 0.6 em of IBM Plex Mono. */
const CHARACTER_EM = 0.61;

interface Props {
  text: string;
  variant: 'priceHero' | 'priceLarge';
  color: ColorRole;
  align?: 'center';
}

/** Shrinks to keep a long price on one line, since one that wraps reads as two numbers. */
export function BigPrice({ text, ...look }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const fitting = (width || Infinity) / (text.length * CHARACTER_EM * fontScale);
  const fontSize = Math.min(TEXT_STYLES[look.variant].metrics.fontSize ?? 0, fitting);
  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Text {...look} numberOfLines={1} style={{ fontSize }}>
        {text}
      </Text>
    </View>
  );
}
