// Hermes lacks these globals, and the app's modules use them as they load.
import 'react-native-get-random-values';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';

import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {NativeApp} from './device/native/NativeApp';

AppRegistry.registerComponent(appName, () => NativeApp);
