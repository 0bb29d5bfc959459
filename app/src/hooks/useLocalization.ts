import { useTranslation } from 'react-i18next';
import type { Localization } from '@i18n/createLocalization';
import { useRuntime } from '@services/RuntimeContext';
import { useAppSelector } from '@store/useAppSelector';

/** Texts and formats in the user's language and the active organization's words and time zone. */
export function useLocalization(): Localization {
  const { i18n, getLocalization } = useRuntime();
  useTranslation(undefined, { i18n });
  return useAppSelector(() => getLocalization());
}
