export type VendorsParams = {
  Vendors: undefined;
  VendorForm: undefined;
  VendorEdit: { vendorId: string };
  VendorDetail: { vendorId: string };
};
