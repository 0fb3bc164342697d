import './page.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';

import { Panel } from './panel/Panel';
import { startProcess } from './phone/phone';
import { PhoneScreen } from './phone/PhoneScreen';
import { usePhone } from './phone/phoneState';

if (usePhone.getState().process !== 'dead') startProcess();
registerRootComponent(PhoneScreen);

const panel = document.body.appendChild(document.createElement('aside'));
panel.ariaLabel = 'Simulator';
createRoot(panel).render(createElement(Panel));
