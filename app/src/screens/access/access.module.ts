import type { AppModule } from '@apptypes/appModule';
import type { AccessParams } from './access.params';
import { AccessPointsScreen } from './AccessPointsScreen';
import { CredentialDetailScreen } from './CredentialDetailScreen';
import { CredentialEditScreen, CredentialFormScreen } from './CredentialFormScreen';
import { CredentialsScreen } from './CredentialsScreen';

export const accessModule: AppModule<AccessParams> = {
  key: 'access',
  mainScreen: 'Credentials',
  screens: {
    Credentials: { component: CredentialsScreen, path: 'access', access: ['access:read'] },
    CredentialForm: {
      component: CredentialFormScreen,
      path: 'access/credentials/new',
      access: ['access:admin'],
    },
    CredentialEdit: {
      component: CredentialEditScreen,
      path: 'access/credentials/:credentialId/edit',
      access: ['access:admin'],
    },
    CredentialDetail: {
      component: CredentialDetailScreen,
      path: 'access/credentials/:credentialId',
      access: ['access:read'],
    },
    AccessPoints: {
      component: AccessPointsScreen,
      path: 'access/points',
      access: ['access:admin'],
    },
  },
  resolveNotificationTarget: ({ recordId }) =>
    recordId ? ['CredentialDetail', { credentialId: recordId }] : ['Credentials'],
};
