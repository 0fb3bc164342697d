import { ALARM_STATES, type AlarmDraft } from '@belfry/app/src/engine/alarm';
import type { Settings } from '@belfry/app/src/engine/settings';
import { z } from 'zod';

// The monitor checks alarms and settings by the app's own rules when it is handed them.
const fields = <T>(): z.ZodType<Partial<T>> => z.looseObject({}) as z.ZodType<Partial<T>>;
const settings = fields<Settings>().optional();
const state = z.enum(ALARM_STATES);
const alarm = z.object({ id: z.string(), state: state.optional() }).and(fields<AlarmDraft>());

const observation = z.strictObject({
  states: z.record(z.string(), state),
  tone: z.string().nullable(),
  vibrating: z.boolean(),
  requests: z.int(),
});
export type Observation = z.infer<typeof observation>;

const step = z
  .strictObject({
    exchangeId: z.string(),
    symbol: z.string(),
    price: z.number().nullable(),
    failing: z.boolean(),
    unlisted: z.boolean(),
    network: z.enum(['wifi', 'mobile', 'offline']),
    settings,
    edit: alarm,
    turnOff: z.string(),
    snooze: z.string(),
    switchOn: z.string(),
    switchOff: z.string(),
    delete: z.string(),
    downFor: z.number().nonnegative(),
    expect: observation.partial(),
  })
  .partial()
  .extend({ at: z.number().nonnegative() });
export type Step = z.infer<typeof step>;

export const scenariosSchema = z.array(
  z.object({ name: z.string(), settings, alarms: z.array(alarm), steps: z.array(step) }),
);
export type Scenario = z.infer<typeof scenariosSchema>[number];
