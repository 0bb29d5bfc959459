import type { ReactElement } from 'react';
import type { EntryScreenName } from '@apptypes/navigation';
import { MenuGroup } from '@components/common';
import { BottomSheet } from '@components/modals';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { formatLimitedCount } from '@utils/text';

const INVITATION_TOOLS = [
  { screen: 'MemberImport', key: 'import', icon: 'table-large' },
  { screen: 'JoinCode', key: 'joinCode', icon: 'qrcode' },
  { screen: 'InviteCodes', key: 'codes', icon: 'key-outline' },
] as const;

type MemberToolsSheetProps = { deletionRequestCount: number; onClose(): void };

export function MemberToolsSheet({
  deletionRequestCount,
  onClose,
}: MemberToolsSheetProps): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const canDelete = usePermission('members:admin');

  function openTool(screen: EntryScreenName): void {
    onClose();
    navigate(screen);
  }

  return (
    <BottomSheet title={t('members.tools')} onClose={onClose}>
      <MenuGroup
        rows={INVITATION_TOOLS.map(({ screen, key, icon }) => ({
          icon,
          title: t(`members.${key}.title`),
          subtitle: t(`members.${key}.summary`),
          onPress: () => openTool(screen),
        }))}
      />
      {canDelete && (
        <MenuGroup
          rows={[
            {
              icon: 'account-remove-outline',
              tone: 'red',
              title: t('members.deletions.title'),
              subtitle: t(
                deletionRequestCount > 0 ? 'members.deletions.waiting' : 'members.deletions.empty',
                {
                  count: formatLimitedCount(deletionRequestCount),
                },
              ),
              onPress: () => openTool('DeletionRequests'),
            },
          ]}
        />
      )}
    </BottomSheet>
  );
}
