import type { Organization } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { EqualColumns } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import { useRuntime } from '@services/RuntimeContext';

/** Mobile phones treat 112 as an emergency call in most countries. */
const DEFAULT_EMERGENCY_NUMBER = '112';

type EmergencyCallButtonsProps = { organization: Organization | undefined };

/** The numbers come from the stored profile, so they need no connection. */
export function EmergencyCallButtons({ organization }: EmergencyCallButtonsProps): ReactElement {
  const { t } = useLocalization();
  const { sharing } = useRuntime().device;
  const onDutyPhone = organization?.onDutyPhone;
  const emergencyNumber = organization?.emergencyNumber ?? DEFAULT_EMERGENCY_NUMBER;

  return (
    <EqualColumns>
      {onDutyPhone ? (
        <ActionButton
          variant="navy"
          icon="phone"
          label={t('sos.actions.callSecurity')}
          onPress={() => sharing.dialNumber(onDutyPhone)}
        />
      ) : null}
      <ActionButton
        variant="red"
        icon="phone"
        label={t('sos.actions.callNumber', { number: emergencyNumber })}
        onPress={() => sharing.dialNumber(emergencyNumber)}
      />
    </EqualColumns>
  );
}
