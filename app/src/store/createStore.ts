import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import type { Unsubscribe } from '@device/types';
import { connectionSlice } from './connection.slice';
import { gateSlice } from './gate.slice';
import { modalsSlice } from './modals.slice';
import { notificationsSlice } from './notifications.slice';
import { outboxSlice } from './outbox.slice';
import { preferencesSlice } from './preferences.slice';
import { roundsSlice } from './rounds.slice';
import { sessionSlice } from './session.slice';
import { sosSlice } from './sos.slice';

const reducer = combineSlices(
  connectionSlice,
  gateSlice,
  modalsSlice,
  notificationsSlice,
  outboxSlice,
  preferencesSlice,
  roundsSlice,
  sessionSlice,
  sosSlice,
);

export type RootState = ReturnType<typeof reducer>;
export type AppStore = Store<RootState>;

export function createStore(): AppStore {
  return configureStore({
    reducer,
    devTools: false,
    middleware: getDefaults => getDefaults({ immutableCheck: false, serializableCheck: false }),
  });
}

/** Calls `listener` each time the selected value changes. */
export function watchState<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value, previousValue: Value) => void,
): Unsubscribe {
  let currentValue = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = currentValue;
    currentValue = selectValue(store.getState());
    if (currentValue !== previousValue) listener(currentValue, previousValue);
  });
}
