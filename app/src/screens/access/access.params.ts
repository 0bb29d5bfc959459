export type AccessParams = {
  Credentials: undefined;
  CredentialForm: undefined;
  CredentialEdit: { credentialId: string };
  CredentialDetail: { credentialId: string };
  AccessPoints: undefined;
};
