import { createContext, useContext } from 'react';
import type { TextStyle } from 'react-native';

import { fontFamily, type Script } from './fonts';
import { PALETTES, type Colors, type Scheme } from './tokens';
import { TEXT_STYLES, type TextVariant } from './typography';

export const SchemeContext = createContext<Scheme>('light');
export const ScriptContext = createContext<Script>('latin');

export function useColors(): Colors {
  return PALETTES[useContext(SchemeContext)];
}

export function useTextStyle(variant: TextVariant): TextStyle {
  const { face, metrics } = TEXT_STYLES[variant];
  return { ...metrics, fontFamily: fontFamily(useContext(ScriptContext), face) };
}
