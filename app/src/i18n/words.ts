import { createInstance, type ParseKeys, type TFunction } from 'i18next';

import { decimalPlaces, formatNumber, roundComputed, type DecimalMark } from '../engine/numbers';
import { SECONDS_IN } from '../engine/typed';
import type { SystemLocale } from '../ports/Ports';
import { LANGUAGES, type Language } from './languages';

export const i18n = createInstance();
void i18n.init({
  resources: LANGUAGES,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Every result is shown as plain text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});

/** Above this, as in yen or won, cents are noise. */
const LARGEST_PRICE_WITH_CENTS = 1_000_000;

/** Strings, numbers and times in one language. Needs no React, so notifications use it too. */
export class Words {
  readonly t: TFunction;
  readonly decimalMark: DecimalMark;
  private readonly terms = new Map<ParseKeys, string>();
  private readonly expiries = new Map<number, string>();

  constructor(
    readonly language: Language,
    private readonly locale: string,
    phone: SystemLocale | undefined,
  ) {
    this.t = i18n.getFixedT(language);
    // A keypad with only a comma types "2,345", which must not pass for thousands in any language.
    const keypadMark = phone?.decimalSeparator ?? markOf(phone?.languageTag ?? locale);
    this.decimalMark = keypadMark === ',' ? ',' : markOf(locale);
  }

  /** `t` for a word that thousands of markets share, since each lookup is slow on a phone. */
  term(key: ParseKeys): string {
    const text = this.terms.get(key) ?? this.t(key);
    this.terms.set(key, text);
    return text;
  }

  number(value: number, minDecimals = 0): string {
    return formatNumber(value, this.decimalMark, minDecimals);
  }

  computed(value: number): string {
    return this.number(roundComputed(value));
  }

  /** A live price, padded like the one before it so that the digits stay in place. */
  price(value: number, previous: number | null = null): string {
    const cents = value < LARGEST_PRICE_WITH_CENTS ? 2 : 0;
    return this.number(value, Math.max(cents, decimalPlaces(previous ?? 0)));
  }

  percent(value: number): string {
    return `${this.number(Number(Math.abs(value).toFixed(2)), 2)}%`;
  }

  signedPercent(value: number): string {
    return signOf(value) + this.percent(value);
  }

  duration(seconds: number): string {
    const whole = Math.round(seconds);
    const parts = [
      ['h', Math.floor(whole / 3600)],
      ['min', Math.floor(whole / 60) % 60],
      ['s', whole % 60],
    ] as const;
    return parts
      .filter(([unit, value]) => value > 0 || (whole === 0 && unit === 's'))
      .map(([unit, value]): string => this.t(`duration.${unit}`, { value }))
      .reduce((larger, smaller) => this.t('duration.sum', { larger, smaller }));
  }

  ago(ms: number): string {
    const seconds = Math.max(0, ms / 1000);
    const unit = (['d', 'h', 'min'] as const).find((each) => seconds >= SECONDS_IN[each]) ?? 's';
    const duration = this.t(`duration.${unit}`, { value: Math.floor(seconds / SECONDS_IN[unit]) });
    return this.t('time.ago', { duration });
  }

  time(at: number, withSeconds = false): string {
    const second = withSeconds ? '2-digit' : undefined;
    const options = { hour: '2-digit', minute: '2-digit', second } as const;
    return withCommonSpaces(new Date(at).toLocaleTimeString(this.locale, options));
  }

  /** The time, with the day unless it is today. */
  recentTime(at: number, now: number): string {
    return isSameDay(at, now) ? this.time(at) : `${this.date(at, {})} ${this.time(at)}`;
  }

  dayAndTime(at: number, now: number): string {
    const time = this.recentTime(at, now);
    return isSameDay(at, now) ? this.t('time.today', { time }) : time;
  }

  /** Contracts are named after their day in UTC. Cached: thousands of options share a few days. */
  expiry(at: number): string {
    const text = this.expiries.get(at) ?? this.date(at, { year: 'numeric', timeZone: 'UTC' });
    this.expiries.set(at, text);
    return text;
  }

  private date(at: number, options: Intl.DateTimeFormatOptions): string {
    // Traders write the day first in English too.
    const locale = this.language === 'en' ? 'en-GB' : this.language;
    const dayAndMonth = { day: 'numeric', month: 'short' } as const;
    return withCommonSpaces(
      new Date(at).toLocaleDateString(locale, { ...dayAndMonth, ...options }),
    );
  }
}

export function signOf(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : '−';
}

export function joinFacts(...facts: (string | null | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}

const markOf = (locale: string): DecimalMark =>
  (1.5).toLocaleString(locale).includes(',') ? ',' : '.';

const isSameDay = (a: number, b: number): boolean =>
  new Date(a).toDateString() === new Date(b).toDateString();

/** IBM Plex Mono and Sans JP have no narrow no-break space. */
const withCommonSpaces = (text: string): string => text.replace(/\u202f/g, '\u00a0');

const languageOf = (tag: string): string => tag.split('-')[0]!.toLowerCase();
const isLanguage = (code: string): code is Language => code in LANGUAGES;

const made = new Map<string, Words>();

/** Numbers and times follow the phone's region, as its keypad does, unless the language differs. */
export function wordsFor(setting: string, systemLocales: readonly SystemLocale[]): Words {
  const [phone] = systemLocales;
  const tags = systemLocales.map(({ languageTag }) => languageTag);
  const language = [setting, ...tags.map(languageOf)].find(isLanguage) ?? 'en';
  const fits = (tag: string): boolean => setting !== language || languageOf(tag) === language;
  const locale = tags.find(fits) ?? language;
  const key = [language, locale, phone?.languageTag, phone?.decimalSeparator].join(' ');
  const words = made.get(key) ?? new Words(language, locale, phone);
  made.set(key, words);
  return words;
}
