import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { deviceServices } from '@/services/device';

import { App } from './App';

registerRootComponent(() => createElement(App, { services: deviceServices }));
