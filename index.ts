import { registerRootComponent } from 'expo';

import { createApp } from './src/core/createApp';
import { createNativeServices } from './src/services/createNativeServices';

const { RootComponent } = createApp(createNativeServices());

registerRootComponent(RootComponent);
