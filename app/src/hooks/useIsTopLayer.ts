import { createContext, useContext } from 'react';
import { useAppSelector } from '@store/useAppSelector';

/** Undefined outside a modal. */
export const ModalIdContext = createContext<string | undefined>(undefined);

/** False while a modal covers the calling component. */
export function useIsTopLayer(): boolean {
  const modalId = useContext(ModalIdContext);
  return useAppSelector(({ modals }) => modals[modals.length - 1] === modalId);
}
