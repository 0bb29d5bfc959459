import type { AppModule } from '@apptypes/appModule';
import type { HomeParams } from './home.params';
import { HomeScreen } from './HomeScreen';
import { MenuScreen } from './MenuScreen';

export const homeModule: AppModule<HomeParams> = {
  key: 'home',
  screens: {
    Home: { component: HomeScreen, path: '', access: [] },
    Menu: { component: MenuScreen, path: 'menu', access: [] },
  },
};
