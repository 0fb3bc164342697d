import { assert, constantFrom, integer, property } from 'fast-check';
import { describe, expect, test } from 'vitest';

import { formatNumber, parseNumber, roundComputed } from './numbers';
import { readDuration } from './typed';

describe.each(['.', ','])('where the decimal mark is "%s"', (mark) => {
  test.each([
    [
      70000,
      [
        '70000',
        ' 70 000 ',
        '$70000',
        '$ 70000',
        '70000 €',
        '７００００',
        "70'000",
        '70\u202f000',
        '70000 usd',
        '+70000',
        '7E4',
        '70000.',
      ],
    ],
    [70000.5, ['70,000.5', '70.000,5', '70000,5', '70 000,5', '７０，０００．５', '70000。5']],
    [0.125, ['0,125', '0.125', '.125', ',125', '1.25e-1', '1,25e-1']],
    [1234567, ['1,234,567', '1.234.567', '12,34,567']],
    [0.00000000172, ['0.00000000172', '0,000 000 001 72', '1.72e-9']],
    [1234.567, ['1234.567', '1234,567']],
  ])('%d may be typed as %j', (value, forms) => {
    for (const typed of forms)
      expect(parseNumber(typed, mark, 'USD'), typed).toEqual({ kind: 'number', value });
  });

  test('a percent sign is read in a percent field, and refused in a price', () => {
    expect(parseNumber('5%', mark, '%')).toEqual({ kind: 'number', value: 5 });
    expect(parseNumber('±５ ％', mark, '%')).toEqual({ kind: 'number', value: 5 });
    expect(parseNumber('5%', mark, 'USD').kind).toBe('invalid');
    expect(parseNumber('$5', mark, '%').kind).toBe('invalid');
  });

  test.each([
    [
      'invalid',
      [
        'abc',
        '1.2.3',
        '1,23,4',
        '70 5',
        '.',
        '$',
        'e5',
        '0x10',
        'Infinity',
        '1,000,00.5',
        '1.000.5',
      ],
    ],
    ['negative', ['-5', '−5', '- 5']],
    ['outOfRange', ['1e999', '1e-999', '9'.repeat(100_000)]],
    ['empty', ['', '  ']],
  ])('refuses what is %s', (kind, forms) => {
    for (const typed of forms)
      expect(parseNumber(typed, mark), typed.slice(0, 20)).toEqual({ kind });
  });

  test('any number shown reads back as itself, with no exponent', () => {
    assert(
      property(
        integer({ min: 1, max: 999_999_999 }),
        integer({ min: -18, max: 8 }),
        constantFrom(0, 2, 3),
        (digits, exponent, padding) => {
          const value = Number(`${digits}e${exponent}`);
          const shown = formatNumber(value, mark, padding);
          expect(shown).not.toMatch(/e/);
          expect(parseNumber(shown, mark)).toEqual({ kind: 'number', value });
        },
      ),
      {
        seed: 1,
        numRuns: 2000,
        examples: [
          [1234, -3, 0],
          [70_000, 0, 0],
          [7, 1, 3],
        ],
      },
    );
  });
});

test('three digits after one separator follow the dot locale, and are asked about elsewhere', () => {
  expect(parseNumber('70,000', '.')).toEqual({ kind: 'number', value: 70000 });
  expect(parseNumber('1.234', '.')).toEqual({ kind: 'number', value: 1.234 });
  expect(parseNumber('70,000', ',')).toEqual({ kind: 'ambiguous', readings: [70000, 70] });
  expect(parseNumber('1.234', ',')).toEqual({ kind: 'ambiguous', readings: [1234, 1.234] });
});

test('a computed price keeps its cents, or six significant digits', () => {
  expect([73343.025, 10512345.678, 0.0000000018060004].map(roundComputed)).toEqual([
    73343.03, 10512345.68, 0.000000001806,
  ]);
});

test('a duration is read in exact seconds', () => {
  expect(readDuration('1,1', 'h', ',')).toEqual({ value: 3960 });
  expect(readDuration('90 MIN', 'min', '.')).toEqual({ value: 5400 });
  expect(readDuration('60.5', 's', '.')).toEqual({ value: null, problem: 'partSecond' });
});
