import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTapGuard } from '../state/tapGuard';

/** Covers its earlier siblings while taps are held. */
export function TapShield(): ReactElement | null {
  const held = useTapGuard((guard) => guard.holds > 0);
  return held ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
