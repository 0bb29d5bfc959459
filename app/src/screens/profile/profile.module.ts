import type { AppModule } from '@apptypes/appModule';
import { DataDeletionScreen } from './DataDeletionScreen';
import type { ProfileParams } from './profile.params';
import { ProfileScreen } from './ProfileScreen';
import { SignedInDevicesScreen } from './SignedInDevicesScreen';

export const profileModule: AppModule<ProfileParams> = {
  key: 'profile',
  screens: {
    Profile: { component: ProfileScreen, path: 'profile', access: 'user' },
    SignedInDevices: { component: SignedInDevicesScreen, path: 'profile/devices', access: 'user' },
    DataDeletion: { component: DataDeletionScreen, path: 'profile/deletion', access: 'user' },
  },
  menuItems: [
    {
      screen: 'Profile',
      titleKey: 'home.profile',
      icon: 'account-circle-outline',
      group: 'account',
    },
  ],
};
