export type VendorsParams = {
  Vendors: undefined;
  VendorForm: { vendorId?: string } | undefined;
  VendorDetail: { vendorId: string };
};
