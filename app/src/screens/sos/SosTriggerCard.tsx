import type { ReactElement } from 'react';
import { Button } from '@components/buttons';
import { AppText, Card, ListRow, Notice } from '@components/common';
import { ChoiceField, SwitchField } from '@components/inputs';
import { ConfirmationSheet } from '@components/modals';
import { useAction } from '@hooks/useAction';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useAccount } from '@hooks/useMembership';
import { useRuntime } from '@services/RuntimeContext';
import { selectButtonMembership, selectSosSettings } from '@store/sos.selectors';
import { sosSettingsSchema } from '@store/sos.slice';
import { useAppSelector } from '@store/useAppSelector';
import { useTriggerState } from './useTriggerState';

export function SosTriggerCard({ kind }: { kind: 'volumeButton' | 'appIntent' }): ReactElement {
  const { t } = useLocalization();
  const { sos } = useRuntime();
  const { isOn, isServiceConnected, openSystemSettings } = useTriggerState();
  const { isEnabled, pattern } = useAppSelector(selectSosSettings);
  const organizationId = useAppSelector(selectButtonMembership)?.organizationId ?? null;
  const memberships = useAccount().memberships.filter(({ status }) => status === 'active');
  const consentSheet = useDisclosure();
  const usesService = kind === 'volumeButton';

  // Storing the organization keeps the button from following the organization switcher.
  const enableTrigger = useAction(async () => {
    sos.updateSettings({ isEnabled: true, organizationId });
    if (usesService && !isServiceConnected) await openSystemSettings();
  });

  function handleToggle(shouldEnable: boolean): void {
    if (!shouldEnable) sos.updateSettings({ isEnabled: false });
    else if (usesService && !isEnabled) consentSheet.open();
    else void enableTrigger.run();
  }

  return (
    <>
      <Card>
        <SwitchField
          icon="gesture-tap-button"
          label={t(`sos.settings.${kind}.toggle`)}
          hint={t(`sos.settings.${kind}.${isOn ? 'on' : 'off'}`)}
          value={isOn}
          onChange={handleToggle}
        />
        {usesService && (
          <ListRow
            icon="human"
            title={t('sos.settings.service')}
            status={{
              label: t(isServiceConnected ? 'sos.settings.serviceOn' : 'sos.settings.serviceOff'),
              tone: isServiceConnected ? 'green' : 'red',
            }}
          />
        )}
        {usesService && !isServiceConnected && (
          <>
            <AppText variant="caption" tone="secondary">
              {t('sos.settings.serviceHint')}
            </AppText>
            <Button
              isCompact
              variant="outline"
              label={t('sos.settings.openSystemSettings')}
              onPress={() => handleToggle(true)}
            />
          </>
        )}
        {usesService && (
          <ChoiceField
            label={t('sos.settings.pattern')}
            options={sosSettingsSchema.shape.pattern.options.map(value => ({
              value,
              label: t(`sos.settings.patterns.${value}`),
            }))}
            value={pattern}
            onChange={value => sos.updateSettings({ pattern: value })}
          />
        )}
        {memberships.length > 1 && (
          <ChoiceField
            label={t('sos.settings.organization')}
            options={memberships.map(({ organization: { id, name } }) => ({
              value: id,
              label: name,
            }))}
            value={organizationId}
            onChange={value => sos.updateSettings({ organizationId: value })}
          />
        )}
      </Card>
      <Notice tone="gold" icon="cellphone-lock" message={t(`sos.settings.${kind}.limit`)} />
      {consentSheet.isOpen && (
        <ConfirmationSheet
          title={t('sos.settings.consent.title')}
          message={t('sos.settings.consent.message')}
          confirmLabel={t('sos.settings.consent.agree')}
          isDestructive={false}
          onConfirm={enableTrigger.run}
          onClose={consentSheet.close}
        />
      )}
    </>
  );
}
