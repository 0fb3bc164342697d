import type { TextStyle } from 'react-native';

import type { Face } from './fonts';

const style = (
  face: Face,
  fontSize: number,
  lineHeight: number,
  more?: TextStyle,
): { face: Face; metrics: TextStyle } => ({ face, metrics: { fontSize, lineHeight, ...more } });

export const TEXT_STYLES = {
  display: style('bold', 28, 36),
  title: style('semibold', 21, 28),
  heading: style('semibold', 16, 22),
  body: style('regular', 15, 22),
  caption: style('medium', 12.5, 18),
  overline: style('semibold', 11, 16, { letterSpacing: 0.8, textTransform: 'uppercase' }),
  pill: style('semibold', 11, 16, { letterSpacing: 0.3 }),
  priceHero: style('monoMedium', 44, 54),
  priceLarge: style('monoMedium', 30, 38),
  price: style('monoMedium', 19, 24),
  figure: style('mono', 13.5, 18),
  figureSmall: style('monoMedium', 11, 14),
};

export type TextVariant = keyof typeof TEXT_STYLES;
