import type { AlarmDraft } from '@belfry/app/src/engine/alarm';
import type { NetworkKind } from '@belfry/app/src/engine/schedule';
import type { Settings } from '@belfry/app/src/engine/settings';
import * as fc from 'fast-check';

import type { MarketName } from '../virtual/drafts';

export const MARKETS: MarketName[] = [
  { exchangeId: 'kraken', symbol: 'BTC/USD' },
  { exchangeId: 'kraken', symbol: 'ETH/USD' },
  { exchangeId: 'bitstamp', symbol: 'BTC/USD' },
];

const BUTTONS = ['turnOff', 'snooze', 'endSnooze', 'switchOn', 'switchOff'] as const;
const DISK_FAULTS = ['failing', 'flaky', 'noSets', 'noRemovals', 'noBackup', 'full'] as const;
const DAMAGES = ['alarm', 'settings', 'journal', 'samples', 'format', 'store', 'backup'] as const;
export type DiskFault = (typeof DISK_FAULTS)[number];
export type Damage = (typeof DAMAGES)[number];

export interface Restart {
  /** The kill comes after this many more writes; null for now. */
  afterWrites: number | null;
  downMs: number;
  clockJumpMs: number;
  damage: Damage | null;
  /** Chooses what is damaged. */
  pick: number;
}

/** `pick` chooses an alarm, counting round the list. */
export type Action =
  | { type: 'wait'; ms: number }
  | { type: 'price'; market: MarketName; price: number }
  | { type: 'failing' | 'unlisted'; market: MarketName; on: boolean }
  | { type: 'delays'; delaysMs: number[] }
  | { type: 'network'; network: NetworkKind }
  | { type: 'clock'; jumpMs: number }
  | { type: 'create'; fields: Partial<AlarmDraft> }
  | { type: 'edit'; pick: number; fields: Partial<AlarmDraft> }
  | { type: 'button'; pick: number; button: (typeof BUTTONS)[number] }
  | { type: 'delete'; pick: number }
  | { type: 'undo' }
  | { type: 'move'; pick: number; to: number }
  | { type: 'settings'; changes: Partial<Settings> }
  | { type: 'disk'; fault: DiskFault | null }
  | { type: 'stall'; afterWrites: number | null }
  | ({ type: 'restart' } & Restart);

/** Frames of minutes cover many windows; frames of hours cover days. */
interface Pace {
  intervals: number[];
  frames: number[];
}
const PACES: Pace[] = [
  { intervals: [10, 20, 25], frames: [60, 90, 120] },
  { intervals: [10, 30, 50], frames: [60, 300, 900] },
  { intervals: [900, 1800, 3600], frames: [7200, 21_600, 86_400] },
];

const { constantFrom: anyOf, constant, record } = fc;
const pick = fc.nat(11);
const market = anyOf(...MARKETS);
const choice = anyOf(null, true, false);
const tone = anyOf(null, 'file:///a.mp3', 'file:///b.mp3');
const rarely = anyOf(false, false, true);
const someOf = <T extends object>(model: { [K in keyof T]: fc.Arbitrary<T[K]> }) =>
  record(model, { requiredKeys: [], noNullPrototype: true });
const merged = (...parts: fc.Arbitrary<Partial<AlarmDraft>>[]) =>
  fc.tuple(...parts).map((all) => all.reduce((sum, part) => ({ ...sum, ...part })));

/** Hundredths around 1 land exactly on limits, where binary floats go wrong. */
const cents = (min: number, max: number) => fc.integer({ min, max }).map((each) => each / 100);

const threshold = fc.oneof(
  record({ changeMode: constant('percent'), changeThreshold: anyOf(2, 5, 10) }),
  record({ changeMode: constant('amount'), changeThreshold: anyOf(0.01, 0.05, 0.1) }),
);
const extras = someOf({
  soundOverride: choice,
  vibrateOverride: choice,
  ringtoneUri: tone,
  snoozeOnRetrace: anyOf(true, true, false),
  retracePercent: anyOf(0, 0.5, 2, 20),
  autoSnoozeMin: anyOf(null, 0, 1, 2),
  note: anyOf('', 'ビットコイン "🔔"'),
});

function fieldsAt({ intervals, frames }: Pace) {
  const interval = record({ updateIntervalSec: anyOf(...intervals) });
  const frame = record({ timeFrameSec: anyOf(...frames) });
  const limits = fc.oneof(
    record({ upperLimit: cents(100, 110), lowerLimit: fc.option(cents(90, 99)) }),
    record({ upperLimit: constant(null), lowerLimit: cents(90, 100) }),
  );
  const type = record({ type: anyOf('change', 'change', 'hit') });
  const parts = [market, type, limits, threshold, frame, interval, extras];
  return { whole: merged(...parts), part: fc.oneof(...parts) };
}

function scriptsAt(pace: Pace, withFaults: boolean): fc.Arbitrary<Action[]> {
  const frameSec = pace.frames[1]!;
  const upTo = (frames: number) => fc.nat(frames * frameSec).map((seconds) => seconds * 1000);
  const jumpMs = fc
    .tuple(anyOf(1, -1), fc.oneof(upTo(1), upTo(3), constant(8 * 3_600_000)))
    .map(([sign, ms]) => sign * (ms + 5000));
  const delayMs = fc.oneof(fc.nat(400), fc.nat(3000), anyOf(0, 9999, 14_000, 40_000));
  const fields = fieldsAt(pace);
  const create = record({ type: constant('create'), fields: fields.whole });
  const wait = record({ type: constant('wait'), ms: fc.oneof(fc.nat(12_000), upTo(1), upTo(2)) });
  const restart = {
    type: constant('restart' as const),
    downMs: fc.oneof(fc.nat(9000), upTo(4)),
    pick,
  };
  const none = constant(null);

  const ordinary: [number, fc.Arbitrary<Action>][] = [
    [30, wait],
    [26, record({ type: constant('price'), market, price: cents(88, 112) })],
    [
      16,
      record({ type: constant('button'), pick, button: anyOf(...BUTTONS, 'turnOff', 'switchOn') }),
    ],
    [7, record({ type: constant('edit'), pick, fields: fields.part })],
    [
      3,
      record({
        type: constant('delays'),
        delaysMs: fc.array(delayMs, { minLength: 1, maxLength: 5 }),
      }),
    ],
    [
      5,
      record({
        type: constant('network'),
        network: anyOf('wifi', 'wifi', 'wifi', 'mobile', 'offline'),
      }),
    ],
    [3, record({ type: anyOf('failing', 'unlisted'), market, on: rarely })],
    [1, record({ type: constant('price'), market, price: anyOf(0, -1, NaN) })],
    [1, create],
    [1, record({ type: constant('delete'), pick })],
    [2, constant({ type: 'undo' })],
    [1, record({ type: constant('move'), pick, to: fc.nat(3) })],
    [2, record({ type: constant('settings'), changes: settings })],
    [2, record({ ...restart, afterWrites: none, clockJumpMs: constant(0), damage: none })],
  ];
  const faults: [number, fc.Arbitrary<Action>][] = [
    [3, record({ type: constant('clock'), jumpMs })],
    [4, record({ type: constant('disk'), fault: fc.oneof(none, none, anyOf(...DISK_FAULTS)) })],
    [2, record({ type: constant('stall'), afterWrites: fc.oneof(none, fc.nat(3)) })],
    [
      4,
      record({
        ...restart,
        afterWrites: fc.nat(5),
        clockJumpMs: fc.oneof(constant(0), constant(0), jumpMs),
        damage: fc.oneof(none, anyOf(...DAMAGES)),
      }),
    ],
  ];
  const weighted = [...ordinary, ...(withFaults ? faults : [])];
  const action = fc.oneof(...weighted.map(([weight, arbitrary]) => ({ weight, arbitrary })));
  return fc
    .tuple(
      fc.array(create, { minLength: 1, maxLength: 4 }),
      fc.array(action, { maxLength: 200, size: 'max' }),
    )
    .map((parts) => parts.flat());
}

const settings = someOf({
  soundOn: fc.boolean(),
  vibrateOn: fc.boolean(),
  ringtoneUri: tone,
  allowMobileData: fc.boolean(),
  autoSnoozeMin: anyOf(null, 1, 3),
  snoozeMin: anyOf(1, 5, 240),
  rearmChangeAlarms: anyOf(true, true, false),
});

/** Prices, jitter, outages, edits and restarts; with faults, a bad disk, kills and clock jumps too. */
export function scripts({ faults }: { faults: boolean }): fc.Arbitrary<Action[]> {
  return fc.oneof(...PACES.map((pace) => scriptsAt(pace, faults)));
}
