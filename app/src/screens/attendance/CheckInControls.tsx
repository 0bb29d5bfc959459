import {
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type AttendanceFlag,
  type AttendanceKind,
  type ShiftSummary,
} from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { ActionButton, Button } from '@components/buttons';
import { AppText, Notice } from '@components/common';
import { ChoiceField } from '@components/inputs';
import { ConfirmationSheet } from '@components/modals';
import { useAction } from '@hooks/useAction';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useDevicePermission } from '@hooks/useDevicePermission';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import { useCreateAttendance } from '@services/attendance.service';
import { useRuntime } from '@services/RuntimeContext';
import { showToast } from '@utils/showToast';
import { describeFlags } from './shiftAppearance';

const POSITION_OPTIONS = { timeoutMs: 10 * SECOND_MS, maximumAgeMs: 10 * SECOND_MS };

/** From this age, an open shift may be one whose check-out was forgotten. */
const LONG_SHIFT_MS = 10 * HOUR_MS;

export function CheckInControls({ openShift }: { openShift: ShiftSummary | null }): ReactElement {
  const { t } = useLocalization();
  const { locations } = useMembership();
  const { locationProvider } = useRuntime().device;
  const { isDenied, requestPermission, fixPermission } = useDevicePermission('location');
  const createAttendance = useCreateAttendance();
  const earlyCheckOut = useDisclosure();
  const [locationId, setLocationId] = useState<string>();
  const [latestFlags, setLatestFlags] = useState<readonly AttendanceFlag[]>([]);
  const nowMs = useCurrentTime(10 * SECOND_MS);
  const shiftAgeMs = openShift ? nowMs - Date.parse(openShift.startedAt) : 0;
  const nextKind = openShift ? 'out' : 'in';

  const recordAttendance = useAction(async (kind: AttendanceKind) => {
    await requestPermission();
    const position = await locationProvider.getCurrentPosition(POSITION_OPTIONS);
    const { flags } = await createAttendance({
      body: { ...position, kind, locationId: kind === 'in' ? locationId : undefined },
    });
    setLatestFlags(flags);
    showToast(t(`attendance.events.${kind}`));
  });

  function handlePress(): void {
    // The second tap of a double tap can land on the button after it has become "Check out".
    if (openShift && shiftAgeMs < MINUTE_MS) earlyCheckOut.open();
    else void recordAttendance.run(nextKind);
  }

  return (
    <>
      {latestFlags.length > 0 && (
        <Notice
          tone="gold"
          message={t('attendance.flaggedMessage', { reasons: describeFlags(latestFlags, t) })}
        />
      )}
      {isDenied && (
        <Notice
          message={t('attendance.permissionHint')}
          action={{ label: t('attendance.allow'), onPress: fixPermission }}
        />
      )}
      {!openShift && locations.length > 1 && (
        <ChoiceField
          label={t('common.location')}
          options={[
            { value: undefined, label: t('attendance.nearest') },
            ...locations.map(location => ({ value: location.locationId, label: location.name })),
          ]}
          value={locationId}
          onChange={setLocationId}
        />
      )}
      <Button
        icon={openShift ? 'logout' : 'login'}
        label={t(`attendance.actions.${nextKind}`)}
        isLoading={recordAttendance.isPending}
        onPress={handlePress}
      />
      <AppText variant="caption" tone="secondary" align="center" aria-live="polite">
        {t(recordAttendance.isPending ? 'attendance.readingLocation' : 'attendance.locationHint')}
      </AppText>
      {shiftAgeMs > LONG_SHIFT_MS && (
        <ActionButton
          variant="outline"
          label={t('attendance.forgot')}
          confirmation={{
            title: t('attendance.forgotTitle'),
            message: t('attendance.forgotMessage'),
          }}
          onPress={() => recordAttendance.run('in')}
        />
      )}
      {earlyCheckOut.isOpen && (
        <ConfirmationSheet
          title={t('attendance.earlyCheckOutTitle')}
          message={t('attendance.earlyCheckOutMessage')}
          confirmLabel={t('attendance.actions.out')}
          isDestructive={false}
          onConfirm={() => recordAttendance.run('out')}
          onClose={earlyCheckOut.close}
        />
      )}
    </>
  );
}
