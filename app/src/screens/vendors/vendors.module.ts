import type { AppModule } from '@apptypes/appModule';
import { VendorDetailScreen } from './VendorDetailScreen';
import { VendorEditScreen, VendorFormScreen } from './VendorFormScreen';
import type { VendorsParams } from './vendors.params';
import { VendorsScreen } from './VendorsScreen';

export const vendorsModule: AppModule<VendorsParams> = {
  key: 'vendors',
  mainScreen: 'Vendors',
  screens: {
    Vendors: { component: VendorsScreen, path: 'vendors', access: ['vendors:read'] },
    VendorForm: { component: VendorFormScreen, path: 'vendors/new', access: ['vendors:write'] },
    VendorEdit: {
      component: VendorEditScreen,
      path: 'vendors/:vendorId/edit',
      access: ['vendors:write'],
    },
    VendorDetail: {
      component: VendorDetailScreen,
      path: 'vendors/:vendorId',
      access: ['vendors:read'],
    },
  },
};
