import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { Trans } from 'react-i18next';

import { Text } from '../../components/Text';
import { i18n } from '../../i18n/words';
import { useWords } from '../../state/services';

const FIGURES = {
  up: <Text variant="figure" color="up" />,
  down: <Text variant="figure" color="down" />,
  price: <Text variant="figure" />,
};

interface Props {
  sentence: Extract<ParseKeys, `editor.${'trigger' | 'quietAt'}${string}`>;
  prices: Partial<Record<keyof typeof FIGURES, number | null>>;
}

/** A translated sentence with its prices set as figures. */
export function PriceSentence({ sentence, prices }: Props): ReactElement {
  const words = useWords();
  const shown = (price: number | null | undefined): string => words.computed(price ?? 0);
  const values = { up: shown(prices.up), down: shown(prices.down), price: shown(prices.price) };
  return <Trans i18n={i18n} t={words.t} i18nKey={sentence} values={values} components={FIGURES} />;
}
