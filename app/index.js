import 'intl-pluralrules';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { install as installCrypto } from 'react-native-quick-crypto';
import { createNativeDeviceServices } from '@device/native/createNativeDeviceServices';
import { PUSH_CONNECTION_TASK_NAME, SOS_TASK_NAME } from '@device/native/taskNames';
import { createAppRuntime } from '@services/createAppRuntime';
import { runSosTask } from '@services/sos/runSosTask';
import { App } from './App';
import { name as appName } from './app.json';

installCrypto();
const runtime = createAppRuntime(createNativeDeviceServices());

AppRegistry.registerComponent(appName, () => () => createElement(App, { runtime }));
AppRegistry.registerHeadlessTask(SOS_TASK_NAME, () => () => runSosTask(runtime));
AppRegistry.registerHeadlessTask(PUSH_CONNECTION_TASK_NAME, () => () => runtime.ready);
