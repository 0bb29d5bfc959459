export type AccessParams = {
  Credentials: undefined;
  CredentialForm: { sourceCredentialId?: string } | undefined;
  CredentialEdit: { credentialId: string };
  CredentialDetail: { credentialId: string };
  AccessPoints: undefined;
};
