export type ProfileParams = { Profile: undefined };
