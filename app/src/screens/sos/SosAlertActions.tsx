import type { SosAlert } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton, Button, IconButton } from '@components/buttons';
import { Column, Row } from '@components/common';
import { useAction } from '@hooks/useAction';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useRuntime } from '@services/RuntimeContext';
import { useDismissSosAlert } from '@services/sos.service';
import { spacing } from '@theme/layout';
import { ResolveSheet } from './ResolveSheet';

/** The responder's next step for an alert on the console, and the button that calls its sender. */
export function SosAlertActions({ alert }: { alert: SosAlert }): ReactElement {
  const { t } = useLocalization();
  const { sos, device } = useRuntime();
  const dismissAlert = useDismissSosAlert();
  const resolveSheet = useDisclosure();
  const call = useAction(device.sharing.dialNumber);
  const { id, memberName, memberPhone } = alert;
  const status = usePermission('sos:write') && alert.status;

  return (
    <Column gap={spacing.small}>
      <Row>
        <Column fill>
          {status === 'open' && (
            <ActionButton
              variant="red"
              icon="check"
              label={t('sos.actions.acknowledge')}
              onPress={() => sos.updateAlertStatus(alert, { status: 'acknowledged' })}
            />
          )}
          {status === 'acknowledged' && (
            <ActionButton
              variant="navy"
              icon="run-fast"
              label={t('sos.actions.enRoute')}
              onPress={() => sos.updateAlertStatus(alert, { status: 'en_route' })}
            />
          )}
          {status === 'en_route' && (
            <Button
              variant="navy"
              icon="shield-check-outline"
              label={t('sos.actions.resolve')}
              onPress={resolveSheet.open}
            />
          )}
          {status === 'cancelled' && (
            <ActionButton
              variant="outline"
              label={t('sos.actions.dismiss')}
              onPress={() => dismissAlert({ params: { id } })}
            />
          )}
        </Column>
        {memberPhone ? (
          <IconButton
            variant="gold"
            icon="phone"
            label={t('sos.actions.callSender', { name: memberName ?? '' })}
            onPress={() => call.run(memberPhone)}
          />
        ) : null}
      </Row>
      {status === 'acknowledged' && (
        <Button
          isCompact
          variant="outline"
          label={t('sos.actions.resolve')}
          onPress={resolveSheet.open}
        />
      )}
      {resolveSheet.isOpen && <ResolveSheet alert={alert} onClose={resolveSheet.close} />}
    </Column>
  );
}
