import { getLocales } from 'expo-localization';

import type { SystemLocale } from '../src/ports/Ports';

/** Long enough to serve a whole tick, and shorter than any visit to the phone's settings. */
const KEEP_MS = 1000;

let known = { locales: [] as SystemLocale[], until: -Infinity };

/** `getLocales` is a blocking native call that also looks up each locale's currency and units. */
export function systemLocales(): SystemLocale[] {
  const now = performance.now();
  if (now >= known.until) {
    known = { locales: getLocales(), until: now + KEEP_MS };
  }
  return known.locales;
}
