import 'intl-pluralrules';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { install as installCrypto } from 'react-native-quick-crypto';
import { createNativeDeviceServices } from '@device/native/createNativeDeviceServices';
import { createAppRuntime } from '@services/createAppRuntime';
import { App } from './App';
import { name as appName } from './app.json';

installCrypto();
const runtime = createAppRuntime(createNativeDeviceServices());

AppRegistry.registerComponent(appName, () => () => createElement(App, { runtime }));
