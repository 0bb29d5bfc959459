export type ProfileParams = {
  Profile: undefined;
  SignedInDevices: undefined;
  DataDeletion: undefined;
};
