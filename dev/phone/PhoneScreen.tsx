import { App } from '@belfry/app/src/App';
import type { ReactElement } from 'react';

import { useProcess } from './phone';
import { usePhone } from './phoneState';
import { SystemScreen } from './SystemScreen';

export function PhoneScreen(): ReactElement {
  const { services } = useProcess();
  const locked = usePhone((phone) => phone.locked);
  const isOpen = usePhone((phone) => phone.process === 'open');
  return (
    <>
      {services && isOpen && (
        <div className={locked ? 'app behind-lock' : 'app'}>
          <App services={services} />
        </div>
      )}
      {(locked || !isOpen) && <SystemScreen />}
    </>
  );
}
