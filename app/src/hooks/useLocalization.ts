import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import type { Localization } from '@i18n/createLocalization';
import { useRuntime } from '@services/RuntimeContext';
import { useAppSelector } from '@store/useAppSelector';

/** A context, so that the app has one subscription instead of two for each component. */
export const LocalizationContext = createContext<Localization | null>(null);

/** The value for `LocalizationContext`. */
export function useLocalizationSubscription(): Localization {
  const { i18n, getLocalization } = useRuntime();
  useTranslation(undefined, { i18n });
  return useAppSelector(() => getLocalization());
}

/** Texts and formats in the user's language and the active organization's words and time zone. */
export function useLocalization(): Localization {
  const localization = useContext(LocalizationContext);
  if (!localization) throw new Error('useLocalization requires a LocalizationContext provider');
  return localization;
}
