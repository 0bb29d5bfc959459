export type VisitorsParams = {
  Passes: undefined;
  PassForm: undefined;
  PassDetail: { passId: string };
};
