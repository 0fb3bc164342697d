import type { AlarmState } from '../engine/alarm';

const light = {
  background: '#F8FAFC',
  card: '#FFFFFF',
  raised: '#EEF2F7',
  line: '#E2E8F0',
  text: '#0F172A',
  muted: '#566579',
  link: '#1D4ED8',
  up: '#137336',
  down: '#B91C1C',
  warning: '#A34A08',
  button: '#2563EB',
  onButton: '#FFFFFF',
  scrim: '#0F172A80',
};

export type Colors = typeof light;
export type ColorRole = keyof Colors;

const dark: Colors = {
  ...light,
  background: '#0E1117',
  card: '#161B22',
  raised: '#1C2230',
  line: '#2A3140',
  text: '#E6EDF3',
  muted: '#8B949E',
  link: '#60A5FA',
  up: '#22C55E',
  down: '#F87171',
  warning: '#F59E0B',
  scrim: '#000000A6',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

export const STATE_COLORS: Record<AlarmState, ColorRole> = {
  off: 'muted',
  active: 'link',
  ringing: 'down',
  snoozed: 'warning',
  error: 'down',
};

export function moveColor(change: number): ColorRole {
  if (change === 0) return 'muted';
  return change > 0 ? 'up' : 'down';
}

/** A wash faint enough that the colour itself still reads on it. */
export const tint = (color: string): string => `${color}1A`;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { field: 8, button: 12, card: 16, pill: 999 } as const;
export const TOUCH_SIZE = 44;

export const depth = {
  card: { boxShadow: '0 1px 4px #0F172A14' },
  floating: { boxShadow: '0 6px 20px #0F172A38' },
} as const;
