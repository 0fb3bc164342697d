import { ALARM_STATES } from '@belfry/app/src/engine/alarm';
import { draftRecord, settingsRecord } from '@belfry/app/src/storage/records';
import { z } from 'zod';

// Strict, because a misspelt field would otherwise leave a scenario testing something else.
const settings = settingsRecord.partial().strict().optional();
const edit = draftRecord
  .partial()
  .extend({ id: z.string().min(1) })
  .strict();
const alarms = z
  .array(edit.extend({ state: z.enum(['active', 'off']).optional() }))
  .refine((all) => new Set(all.map(({ id }) => id)).size === all.length, 'Two alarms share an id');

const observation = z.strictObject({
  states: z.record(z.string(), z.enum(ALARM_STATES)),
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
    edit,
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
  z.object({ name: z.string(), settings, alarms, steps: z.array(step) }),
);
export type Scenario = z.infer<typeof scenariosSchema>[number];
