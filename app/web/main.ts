import { createBrowserDeviceServices } from '@device/browser/createBrowserDeviceServices';
import { mountApp } from './mountApp';

mountApp(createBrowserDeviceServices());
