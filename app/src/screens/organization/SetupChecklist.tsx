import { SETUP_STEPS, type SetupStep } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { HomeSlotProps } from '@apptypes/appModule';
import { MenuGroup, ProgressBar, SectionHeading, type MenuRow } from '@components/common';
import { useAction } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useDismissSetupChecklist } from '@services/organization.service';
import { EmergencyPhonesSheet } from './EmergencyPhonesSheet';

export function SetupChecklist({ summary }: HomeSlotProps): ReactElement | null {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const dismissal = useAction(useDismissSetupChecklist());
  const phonesSheet = useDisclosure();
  const pendingSteps = summary.organization?.pendingSetupSteps;
  if (!pendingSteps) return null;

  const doneCount = SETUP_STEPS.length - pendingSteps.length;
  const title = t('organization.setup.title', { doneCount, stepCount: SETUP_STEPS.length });
  // A pending step opens its form, and a completed one its list. Units has two forms to choose from.
  const stepActions: Record<SetupStep, Pick<MenuRow, 'icon' | 'onPress'>> = {
    units: { icon: 'home-group', onPress: () => navigate('Units') },
    members: {
      icon: 'account-plus-outline',
      onPress: () => navigate(pendingSteps.includes('members') ? 'InviteMember' : 'Members'),
    },
    onDutyPhone: { icon: 'phone-alert-outline', onPress: phonesSheet.open },
    locations: {
      icon: 'map-marker-outline',
      onPress: () => navigate(pendingSteps.includes('locations') ? 'LocationForm' : 'Locations'),
    },
  };
  const rows = SETUP_STEPS.map((step): MenuRow => ({
    ...stepActions[step],
    title: t(`organization.setup.${step}`),
    ...(pendingSteps.includes(step)
      ? { tone: 'gold', subtitle: t(`organization.setup.${step}Hint`) }
      : {
          tone: 'green',
          icon: 'check',
          trailing: null,
          status: { label: t('common.done'), tone: 'green' },
        }),
  }));

  return (
    <>
      <SectionHeading
        title={title}
        action={{ label: t('organization.setup.dismiss'), onPress: () => void dismissal.run({}) }}
      />
      <ProgressBar fraction={doneCount / SETUP_STEPS.length} accessibilityLabel={title} />
      <MenuGroup rows={rows} />
      {phonesSheet.isOpen && <EmergencyPhonesSheet onClose={phonesSheet.close} />}
    </>
  );
}
