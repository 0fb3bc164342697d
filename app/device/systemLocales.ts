import { getLocales } from 'expo-localization';

/** Long enough to serve a whole tick, and shorter than any visit to the phone's settings. */
const KEEP_MS = 1000;

let known = { tags: [] as string[], until: -Infinity };

/** `getLocales` is a blocking native call that also looks up each locale's currency and units. */
export function systemLocales(): string[] {
  const now = performance.now();
  if (now >= known.until) {
    known = { tags: getLocales().map((locale) => locale.languageTag), until: now + KEEP_MS };
  }
  return known.tags;
}
