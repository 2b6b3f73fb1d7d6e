// Defines crypto.getRandomValues, which nanoid needs and Hermes lacks.
import 'react-native-get-random-values';
import './global.css';

import { createDeviceServices } from './src/adapters';
import { buildSettings } from './src/adapters/buildSettings';
import { registerApp } from './src/registerApp';

registerApp(createDeviceServices(buildSettings.apiUrl));
