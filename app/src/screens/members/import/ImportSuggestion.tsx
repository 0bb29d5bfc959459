import type { ReactElement } from 'react';
import { Notice } from '@components/common';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMemberCounts } from '@services/members.service';

/** Offers the spreadsheet import while the administrator is the only member. */
export function ImportSuggestion(): ReactElement | null {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const { data: counts } = useMemberCounts();
  if (counts?.active !== 1 || counts.invited > 0) return null;
  return (
    <Notice
      icon="table-large"
      message={t('members.import.suggestion')}
      action={{ label: t('members.import.start'), onPress: () => navigate('MemberImport') }}
    />
  );
}
