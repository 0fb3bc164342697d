import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { MARK } from '../src/theme/mark';
import { PALETTES } from '../src/theme/tokens';

const { button: ground, onButton: ink } = PALETTES.light;

/** `share` is the mark's part of the width. Android's masks leave only the middle 61 %. */
const ICONS = [
  { name: 'app', pixels: 1024, share: 0.7, filled: true },
  { name: 'adaptive', pixels: 1024, share: 0.46, filled: false },
  { name: 'splash', pixels: 512, share: 0.75, filled: false },
  { name: 'notification', pixels: 96, share: 1, filled: false },
];

for (const { name, pixels, share, filled } of ICONS) {
  const side = MARK.size / share;
  const origin = (MARK.size - side) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${side} ${side}" width="${pixels}" height="${pixels}">
    <path d="${MARK.arch}" fill="none" stroke="${ink}" stroke-width="${MARK.archWidth}" stroke-linecap="round"/>
    <path d="${MARK.bell}" fill="${ink}"/>
  </svg>`;
  const png = new Resvg(svg, filled ? { background: ground } : {}).render().asPng();
  writeFileSync(join(__dirname, '../assets/icons', `${name}.png`), png);
}
