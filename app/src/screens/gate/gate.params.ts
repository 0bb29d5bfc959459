export type GateParams = {
  Gate: undefined;
  WalkIn: undefined;
  OnSite: undefined;
  AccessLog: { filter?: 'flagged' } | undefined;
  Denylist: undefined;
};
