import { sosAlertSchema, type SosAlert } from '@gatefold/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

export const sosSettingsSchema = z.object({
  isEnabled: z.boolean(),
  pattern: z.enum(['triplePress', 'longPress']),
  /** The organization that the button alerts. Null selects the active one. */
  organizationId: z.string().nullable(),
});
export type SosSettings = z.infer<typeof sosSettingsSchema>;

/** The latest trigger on this device, until its sender closes the result. */
export const activeSosSchema = z.object({
  triggerId: z.string(),
  userId: z.string(),
  organizationId: z.string(),
  trigger: sosAlertSchema.shape.trigger,
  isTest: z.boolean(),
  triggeredAt: z.string(),
  isCountingDown: z.boolean(),
  isCancelled: z.boolean(),
  /** Null until the server confirms the trigger. */
  alert: sosAlertSchema.nullable(),
});
export type ActiveSos = z.input<typeof activeSosSchema>;

type SosState = {
  settingsByUserId: Record<string, SosSettings>;
  active: ActiveSos | null;
  /** The latest known copy of each alert that the user could respond to, by id. */
  monitoredAlerts: Record<string, SosAlert>;
  /** The `openedAt` of each silenced alert, so that a reopened alert sounds again. */
  silencedOpenings: Record<string, string>;
};

const initialState: SosState = {
  settingsByUserId: {},
  active: null,
  monitoredAlerts: {},
  silencedOpenings: {},
};

export const sosSlice = createSlice({
  name: 'sos',
  initialState,
  reducers: {
    setSosSettings(state, { payload }: PayloadAction<SosState['settingsByUserId']>) {
      Object.assign(state.settingsByUserId, payload);
    },
    setActiveSos(state, { payload }: PayloadAction<ActiveSos | null>) {
      state.active = payload;
    },
    /** `triggerId` identifies a trigger that the server merged into an alert with another id. */
    receiveOwnAlert(
      { active },
      { payload: { alert, triggerId } }: PayloadAction<{ alert: SosAlert; triggerId?: string }>,
    ) {
      if (!active) return;
      const isMatch = active.triggerId === (triggerId ?? alert.id) || active.alert?.id === alert.id;
      if (isMatch && alert.version > (active.alert?.version ?? -1)) active.alert = alert;
    },
    receiveMonitoredAlert({ monitoredAlerts }, { payload: alert }: PayloadAction<SosAlert>) {
      if (alert.version > (monitoredAlerts[alert.id]?.version ?? -1))
        monitoredAlerts[alert.id] = alert;
    },
    removeMonitoredAlerts(state, { payload: ids }: PayloadAction<string[]>) {
      state.monitoredAlerts = Object.fromEntries(
        Object.entries(state.monitoredAlerts).filter(([id]) => !ids.includes(id)),
      );
    },
    silenceAlarm({ monitoredAlerts, silencedOpenings }) {
      for (const { id, openedAt } of Object.values(monitoredAlerts))
        silencedOpenings[id] = openedAt;
    },
  },
});

export const {
  setSosSettings,
  setActiveSos,
  receiveOwnAlert,
  receiveMonitoredAlert,
  removeMonitoredAlerts,
  silenceAlarm,
} = sosSlice.actions;
