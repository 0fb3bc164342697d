import Fuse from 'fuse.js';

export interface Searchable {
  /** What the item is called. A query that equals or begins one of these ranks it higher. */
  names: string[];
  /** Anything else that it can be found by. */
  text?: string;
}

const SHORTEST_CORRECTED = 4;
const SEPARATORS = /[\s/\-_:·|()]+/g;
const SPACED_THOUSANDS = /\b\d{1,3}(?: \d{3})+\b/g;

function fold(text: string): string {
  // Normalising is slow on a phone, and thousands of pair names are plain ASCII.
  const plain = /[^ -~]/.test(text) ? text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '') : text;
  return plain.toLowerCase().replace(/[,.]/g, '');
}

function termsOf(query: string): string[] {
  const joined = fold(query).replace(SPACED_THOUSANDS, (number) => number.replace(/ /g, ''));
  return joined.split(SEPARATORS).filter(Boolean);
}

/**
 * Finds the items that hold every word of a query, whatever its case and separators, best first
 * and otherwise in their given order. A word that no item holds is taken for a typing mistake.
 */
export function createSearch<T>(
  items: readonly T[],
  describe: (item: T) => Searchable,
): (query: string) => readonly T[] {
  let entries: { item: T; names: string; all: string }[] | undefined;
  let vocabulary: Fuse<string> | undefined;

  return (query) => {
    const terms = termsOf(query);
    if (terms.length === 0) return items;
    const known = (entries ??= items.map((item) => {
      const { names: given, text = '' } = describe(item);
      const names = ` ${given.map((name) => fold(name).replace(SEPARATORS, '')).join(' ')} `;
      return { item, names, all: names + fold(text).replace(SEPARATORS, ' ') };
    }));

    const isHeld = (text: string): boolean => known.some(({ all }) => all.includes(text));
    const spellings = (term: string): string[] => {
      // A number counts from its first digit: a strike of 80000 is not one of 180000.
      if (/^\d+$/.test(term) && isHeld(` ${term}`)) return [` ${term}`];
      if (term.length < SHORTEST_CORRECTED || /\d/.test(term) || isHeld(term)) return [term];
      vocabulary ??= new Fuse([...new Set(known.flatMap((entry) => entry.all.split(' ')))], {
        threshold: 0.25,
        ignoreLocation: true,
      });
      // A different first letter makes a different name: Litecoin is no slip for Bitcoin.
      return vocabulary
        .search(term, { limit: 5 })
        .flatMap(({ item }) => (item[0] === term[0] ? item : []));
    };
    let matches = known;
    for (const term of new Set(terms)) {
      if (matches.length === 0) break;
      const words = spellings(term);
      matches = matches.filter((entry) => words.some((word) => entry.all.includes(word)));
    }

    const start = ` ${terms.join('')}`;
    const exact: T[] = [];
    const begun: T[] = [];
    const others: T[] = [];
    for (const { item, names } of matches) {
      if (!names.includes(start)) others.push(item);
      else (names.includes(`${start} `) ? exact : begun).push(item);
    }
    return exact.concat(begun, others);
  };
}
