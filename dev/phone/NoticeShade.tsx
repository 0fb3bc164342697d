import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { outputs } from './phone';
import { usePhone } from './phoneState';

export function NoticeShade(): ReactElement {
  const { watching, notices } = useStore(outputs.store);
  const hidden = usePhone((phone) => phone.obstacles.includes('notifications'));
  const standing = watching === null ? [] : [{ id: 'watching', title: 'Belfry', body: watching }];
  const shown = hidden ? [] : [...standing, ...notices];
  return (
    <ul className="shade" aria-label="Notifications">
      {shown.length === 0 && <li className="quiet">No notifications</li>}
      {shown.map(({ id, title, body }) => (
        <li key={id}>
          <strong>{title}</strong> <span>{body}</span>
        </li>
      ))}
    </ul>
  );
}
