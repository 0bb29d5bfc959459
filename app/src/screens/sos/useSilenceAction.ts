import type { IconButtonProps } from '@components/buttons';
import { useLocalization } from '@hooks/useLocalization';
import { useRuntime } from '@services/RuntimeContext';
import { selectIsAlarmSounding } from '@store/sos.selectors';
import { silenceAlarm } from '@store/sos.slice';
import { useAppSelector } from '@store/useAppSelector';

/** The button that silences the alarm on this device, or false while it is not sounding. */
export function useSilenceAction(): IconButtonProps | false {
  const { t } = useLocalization();
  const { store } = useRuntime();
  const isSounding = useAppSelector(selectIsAlarmSounding);
  const onPress = (): void => void store.dispatch(silenceAlarm());
  return isSounding && { icon: 'volume-off', label: t('sos.alarm.silence'), onPress };
}
