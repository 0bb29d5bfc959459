import { hasPermission, type ModuleKey } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { FactList, MenuGroup, Notice, SectionHeading, SummaryPanel } from '@components/common';
import { ScreenLayout } from '@components/layouts';
import { ConfirmationSheet } from '@components/modals';
import { useAction } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { getMemberAccess, useMembership, usePermission } from '@hooks/useMembership';
import { useOrganization } from '@services/organization.service';
import { joinDetails } from '@utils/text';
import { EMERGENCY_PHONE_FIELDS, EmergencyPhonesSheet } from './EmergencyPhonesSheet';
import { ModuleSwitches } from './OrganizationFields';
import { formatTimeZone } from './regionOptions';
import { useSaveSettings } from './useSaveSettings';

const SECTIONS = [
  { key: 'units', screen: 'Units', icon: 'home-group', permission: 'organization:read' },
  {
    key: 'locations',
    screen: 'Locations',
    icon: 'map-marker-outline',
    permission: 'organization:read',
  },
  { key: 'areas', screen: 'Areas', icon: 'pool', permission: 'reservations:admin' },
  { key: 'roles', screen: 'Roles', icon: 'shield-key-outline', permission: 'organization:admin' },
  { key: 'auditLog', screen: 'AuditLog', icon: 'history', permission: 'organization:admin' },
] as const;

function ModuleSettings({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { t } = useLocalization();
  const { modules } = useMembership().organization;
  const save = useAction(useSaveSettings());
  const [keyToDisable, setKeyToDisable] = useState<ModuleKey>();
  return (
    <>
      <ModuleSwitches
        enabledKeys={modules}
        isDisabled={isDisabled || save.isPending}
        onToggle={key =>
          modules.includes(key) ? setKeyToDisable(key) : save.run({ modules: [...modules, key] })
        }
      />
      {keyToDisable ? (
        <ConfirmationSheet
          title={t('organization.disableTitle', { module: t(`home.modules.${keyToDisable}`) })}
          message={t('organization.disableMessage')}
          confirmLabel={t('organization.disable')}
          onConfirm={() => save.run({ modules: modules.filter(key => key !== keyToDisable) })}
          onClose={() => setKeyToDisable(undefined)}
        />
      ) : null}
    </>
  );
}

export function OrganizationSettingsScreen(): ReactElement {
  const { t, language } = useLocalization();
  const { navigate } = useAppNavigation();
  const membership = useMembership();
  const { organization } = membership;
  const canEdit = usePermission('organization:admin');
  const isSmsDisabled = useOrganization().data?.isSmsEnabled === false;
  const phonesSheet = useDisclosure();
  const sections = SECTIONS.filter(({ permission }) =>
    hasPermission(getMemberAccess(membership), permission),
  );
  const phoneRows = EMERGENCY_PHONE_FIELDS.map(({ name, icon }) => ({
    icon,
    tone: 'red' as const,
    title: t(`organization.${name}`),
    subtitle: organization[name] ?? t('organization.notSet'),
    onPress: phonesSheet.open,
  }));

  return (
    <ScreenLayout
      title={t('home.modules.organization')}
      headerActions={[
        canEdit && {
          icon: 'pencil-outline',
          label: t('organization.editDetails'),
          onPress: () => navigate('OrganizationForm'),
        },
      ]}
    >
      <SummaryPanel
        label={t(`organization.types.${organization.type}`)}
        title={organization.name}
        subtitle={joinDetails(
          formatTimeZone(organization.timeZone, language),
          organization.currency,
        )}
      />
      <MenuGroup
        rows={sections.map(({ key, screen, icon }) => ({
          icon,
          title: t(`organization.${key}.title`),
          subtitle: t(`organization.${key}.hint`),
          onPress: () => navigate(screen),
        }))}
      />
      <SectionHeading title={t('organization.emergencyPhones')} />
      {isSmsDisabled && <Notice tone="gold" message={t('organization.smsDisabled')} />}
      {canEdit ? (
        <MenuGroup rows={phoneRows} />
      ) : (
        <FactList facts={phoneRows.map(row => ({ label: row.title, value: row.subtitle }))} />
      )}
      <SectionHeading title={t('organization.modules')} />
      <ModuleSettings isDisabled={!canEdit} />
      {phonesSheet.isOpen && <EmergencyPhonesSheet onClose={phonesSheet.close} />}
    </ScreenLayout>
  );
}
