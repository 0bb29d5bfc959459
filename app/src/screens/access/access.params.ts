export type AccessParams = {
  Credentials: undefined;
  CredentialForm: { credentialId?: string } | undefined;
  CredentialDetail: { credentialId: string };
  AccessPoints: undefined;
};
