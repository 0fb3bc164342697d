import { formatNumber } from '@belfry/app/src/engine/numbers';
import { readNumber } from '@belfry/app/src/engine/typed';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';

import type { Command } from '../market/control';
import { ports } from '../phone/phone';
import type { MarketName } from '../virtual/drafts';
import { Action, Check, Group } from './controls';
import { perform, readMarket, steer } from './steering';

const JOLTS = [-6, -1, 1, 6];

export function MarketGroup({ initial }: { initial: MarketName }): ReactElement {
  const [exchangeId, setExchangeId] = useState(initial.exchangeId);
  const [symbol, setSymbol] = useState(initial.symbol);
  const [typed, setTyped] = useState('');
  const market = { exchangeId, symbol };
  const exchanges = useQuery({
    queryKey: ['exchanges'],
    queryFn: () => ports.prices.listExchanges(),
  }).data;
  const status = useQuery({
    queryKey: ['market', market],
    queryFn: () => readMarket(market),
    refetchInterval: 2000,
  }).data;
  const symbols = status?.symbols;
  const pairOptions = useMemo(
    () => symbols?.map((each) => <option key={each}>{each}</option>),
    [symbols],
  );
  if (symbols?.[0] && !symbols.includes(symbol)) setSymbol(symbols[0]);

  const command = (given: Command): void => perform(() => steer(given));
  const setPrice = async (): Promise<void> => {
    const { value: price } = readNumber(typed, '.');
    if (price === null) throw new Error('Type a price first, such as 70000.5');
    await steer({ type: 'price', ...market, price });
  };
  return (
    <Group title="Market">
      <div className="line">
        <select
          aria-label="Exchange"
          value={exchangeId}
          onChange={(event) => setExchangeId(event.target.value)}
        >
          {exchanges?.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
        <select
          aria-label="Pair"
          value={symbol}
          onChange={(event) => setSymbol(event.target.value)}
        >
          {pairOptions}
        </select>
      </div>
      <form
        className="line"
        onSubmit={(event) => {
          event.preventDefault();
          perform(setPrice);
        }}
      >
        <input
          aria-label="Price"
          inputMode="decimal"
          placeholder={status?.price ? `Now ${formatNumber(status.price, '.')}` : ''}
          value={typed}
          onChange={(event) => setTyped(event.target.value)}
        />
        <button>Set price</button>
      </form>
      <div className="line">
        {JOLTS.map((percent) => (
          <Action
            key={percent}
            label={`Jolt ${percent > 0 ? '+' : '−'}${Math.abs(percent)}%`}
            run={() => steer({ type: 'jolt', ...market, percent })}
          />
        ))}
      </div>
      <div className="line">
        <Check
          label="Hold the market still"
          checked={!!status?.held}
          onChange={(on) => command({ type: 'hold', on })}
        />
        <Check
          label="Fail this exchange"
          checked={!!status?.failing}
          onChange={(on) => command({ type: 'fail', exchangeId, on })}
        />
        <Check
          label="Unlist this pair"
          checked={!!status?.unlisted}
          onChange={(on) => command({ type: 'unlist', ...market, on })}
        />
      </div>
      <p className="quiet">After each change here, the phone checks at once.</p>
    </Group>
  );
}
