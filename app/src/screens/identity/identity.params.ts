export type IdentityParams = { SignIn: undefined; SignUp: undefined; ResetPassword: undefined };
