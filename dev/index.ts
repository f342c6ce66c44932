import { registerRootComponent } from 'expo';
import { lazy } from 'react';

import { createDevApp } from './createDevApp';

const devApp = createDevApp();

registerRootComponent(lazy(async () => ({ default: await devApp })));
