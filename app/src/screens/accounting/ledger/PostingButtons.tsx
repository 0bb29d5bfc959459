import type { ReactElement } from 'react';
import { Button } from '@components/buttons';
import { EqualColumns } from '@components/common';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';

export function PostingButtons(params: { unitId?: string }): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  return (
    <EqualColumns>
      {(['charge', 'payment'] as const).map(kind => (
        <Button
          key={kind}
          isCompact
          variant={kind === 'charge' ? 'outline' : 'gold'}
          label={t(`accounting.entry.create.${kind}`)}
          onPress={() => navigate('LedgerEntryForm', { ...params, kind })}
        />
      ))}
    </EqualColumns>
  );
}
