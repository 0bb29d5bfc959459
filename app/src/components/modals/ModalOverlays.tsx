import { useId, useLayoutEffect, type ReactElement } from 'react';
import { useAppModules } from '@hooks/useAppModules';
import { ModalIdContext } from '@hooks/useIsTopLayer';
import { useRuntime } from '@services/RuntimeContext';
import { addModal, removeModal } from '@store/modals.slice';
import { ToastHost } from '../common/ToastHost';

/** A native modal covers the whole window, so the topmost one draws the alarms and toasts itself. */
export function ModalOverlays(): ReactElement {
  const id = useId();
  const { store } = useRuntime();
  const { modules } = useAppModules();

  useLayoutEffect(() => {
    store.dispatch(addModal(id));
    return () => void store.dispatch(removeModal(id));
  }, [store, id]);

  return (
    <ModalIdContext value={id}>
      <ToastHost />
      {modules.map(({ key, Alarm }) => Alarm && <Alarm key={key} />)}
    </ModalIdContext>
  );
}
