import type { Notification } from '@gatefold/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type NotificationLink = Pick<Notification, 'type' | 'organizationId' | 'recordId'>;

type NotificationsState = {
  /** A pressed notification whose screen has not opened yet. */
  pendingLink: NotificationLink | null;
};

const initialState: NotificationsState = { pendingLink: null };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    setPendingNotification(state, { payload }: PayloadAction<NotificationLink | null>) {
      state.pendingLink = payload;
    },
  },
});

export const { setPendingNotification } = notificationsSlice.actions;
