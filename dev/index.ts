import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../App';
import { standInServices } from './standIns';
import './preview.css';

registerRootComponent(() => createElement(App, { services: standInServices }));
