import { marketKey } from '@belfry/app/src/engine/alarm';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { useProcess } from '../phone/phone';
import { DEFAULT_MARKET } from '../virtual/drafts';
import { Action, Group } from './controls';
import { loadExamples } from './examples';
import { MarketGroup } from './MarketGroup';
import { ClockGroup, PhoneGroup, SoundGroup } from './PhoneGroups';
import { play, PLAYS } from './plays';
import { IS_LIVE, panelQueries, useAppState, useWork } from './steering';

/** The market's controls follow the chosen alarm, which is the last one until another is picked. */
function SimulationGroups(): ReactElement {
  const monitor = useProcess().services?.monitor;
  const alarms = [...useAppState().alarms.values()];
  const [chosenId, setChosenId] = useState('');
  const chosen = alarms.find(({ id }) => id === chosenId) ?? alarms.at(-1);
  const market = chosen ?? DEFAULT_MARKET;
  return (
    <>
      <MarketGroup key={marketKey(market)} initial={market} />
      {monitor && (
        <Group title="Play a move">
          {chosen && (
            <select
              aria-label="Alarm"
              value={chosen.id}
              onChange={(event) => setChosenId(event.target.value)}
            >
              {alarms.map(({ id, symbol, exchangeName }, index) => (
                <option key={id} value={id}>
                  {index + 1}. {symbol} on {exchangeName}
                </option>
              ))}
            </select>
          )}
          <div className="line">
            {chosen &&
              Object.entries(PLAYS).map(([name, steps]) => (
                <Action key={name} label={name} run={() => play(monitor, chosen.id, steps)} />
              ))}
            <Action label="Load example alarms" run={() => loadExamples(monitor)} />
          </div>
          {chosen && !chosen.snoozeOnRetrace && (
            <p className="quiet">
              Snooze on retrace is off for this alarm, so it rings on after a wick.
            </p>
          )}
        </Group>
      )}
    </>
  );
}

export function Panel(): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const { busy, error } = useWork();
  return (
    <QueryClientProvider client={panelQueries}>
      <button className="fold" aria-expanded={unfolded} onClick={() => setUnfolded(!unfolded)}>
        Simulator
      </button>
      <div className={unfolded ? 'panel unfolded' : 'panel'} aria-busy={busy}>
        <p className="intro">
          <strong>{IS_LIVE ? 'Prices are live.' : 'Prices are simulated.'}</strong> This is the real
          app, on a stand-in phone.
        </p>
        {error && (
          <p role="alert" className="down">
            {error}
          </p>
        )}
        {!IS_LIVE && <SimulationGroups />}
        <ClockGroup />
        <SoundGroup />
        <PhoneGroup />
      </div>
    </QueryClientProvider>
  );
}
