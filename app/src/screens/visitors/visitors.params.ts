export type VisitorsParams = {
  Passes: undefined;
  PassForm: { sourcePassId?: string } | undefined;
  PassDetail: { passId: string };
};
