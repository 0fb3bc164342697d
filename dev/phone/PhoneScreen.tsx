import { App } from '@belfry/app/src/App';
import type { ReactElement } from 'react';

import { useProcess } from './phone';
import { usePhone } from './phoneState';
import { SystemScreen } from './SystemScreen';

export function PhoneScreen(): ReactElement {
  const { services } = useProcess();
  const inFront = usePhone(({ process, locked }) => process === 'open' && !locked);
  return services && inFront ? <App services={services} /> : <SystemScreen />;
}
