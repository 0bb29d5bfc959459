import type { ReactElement } from 'react';
import { Notice } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import { findDenylistNote } from '@services/gate/cacheQueries';
import { selectGateCache } from '@store/gate.slice';
import { useAppSelector } from '@store/useAppSelector';

/** The note of the cached denylist entry that matches the visitor. Null without a match. */
export function useDenylistNote(visitor: {
  visitorName: string;
  plate?: string | null;
}): string | null {
  const denylist = useAppSelector(selectGateCache)?.denylist;
  return denylist ? findDenylistNote(denylist, visitor) : null;
}

export function DenylistWarning({ note }: { note: string | null }): ReactElement | null {
  const { t } = useLocalization();
  return note === null ? null : (
    <Notice
      tone="red"
      icon="account-cancel-outline"
      message={`${t('gate.explanations.denylisted')} ${note}`}
    />
  );
}
