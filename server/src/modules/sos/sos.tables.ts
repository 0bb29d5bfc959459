import type { SosAlertRecord } from '@gatefold/contract';

export type SosAlertRow = Omit<
  SosAlertRecord,
  'memberName' | 'memberPhone' | 'unitLabel' | 'responderName'
> & {
  unitId: string | null;
  /** The trigger that opened or last reopened the alert, by the phone's clock. */
  lastTriggeredAt: Date;
  /** How often the alert was sent out. A job of an earlier dispatch does nothing. */
  dispatchCount: number;
  /** Reminders since the latest dispatch. */
  escalationCount: number;
};

export type StoredSosAlert = SosAlertRow & SosAlertRecord;

export type SosTables = {
  sosAlerts: SosAlertRow;
  /** Every trigger that was received. The first trigger of an alert has the alert's id. */
  sosTriggers: { id: string; organizationId: string; alertId: string };
  /** Cancellations that arrived before their trigger. */
  sosEarlyCancellations: { organizationId: string; memberId: string; triggerId: string };
};
