export type SosParams = {
  Sos: undefined;
  SosActive: undefined;
  SosSettings: undefined;
  SosHistory: undefined;
  SosAlertDetail: { sosAlertId: string };
};
