import { z } from 'zod';

const trustedPeer = z.union([
  z.ipv4(),
  z.ipv6(),
  z.union([z.cidrv4(), z.cidrv6()]).refine((range) => !range.endsWith('/0')),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  // A phone with alarms on 90 exchanges at 10 s makes 540, and a usual one 6.
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(6000),
  TRUST_PROXY: z
    .union([
      // To trust every hop would let a caller pick the address that it is limited by.
      z.stringbool().transform((on) => on && 'loopback,uniquelocal'),
      z
        .string()
        .toLowerCase()
        .refine(
          (peers) => peers.split(',').every((peer) => trustedPeer.safeParse(peer.trim()).success),
          'Expected true, false, or addresses and CIDR ranges (not /0) with commas between them',
        ),
    ])
    .default(false),
  EXCHANGE_RELAY_URL: z
    .url({ protocol: /^https?$/, error: 'Expected an http:// or https:// address' })
    .optional(),
});

type Settings = z.infer<typeof settingsSchema>;

/** A variable that is blank counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const settings = settingsSchema.safeParse(Object.fromEntries(given));
  if (!settings.success) throw new Error(`Wrong settings:\n${z.prettifyError(settings.error)}`);
  return settings.data;
}
