import { MINUTE_MS, type OnSiteVisitor } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { ListCard, Notice } from '@components/common';
import { ListLayout } from '@components/layouts';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useSearch } from '@hooks/useSearch';
import { useOnSiteCount, useOnSiteVisitors } from '@services/gate.service';
import { joinDetails } from '@utils/text';
import { useRecordEvent } from './useRecordEvent';
import { useServerTime } from './useServerTime';

function VisitorCard({ visitor, nowMs }: { visitor: OnSiteVisitor; nowMs: number }): ReactElement {
  const { t, formatDateTime } = useLocalization();
  const canWrite = usePermission('gate:write');
  const recordEvent = useRecordEvent();
  const name = visitor.visitorName ?? visitor.code ?? '';
  const overstayTone = nowMs > Date.parse(visitor.expectedExitAt) ? 'gold' : undefined;

  return (
    <ListCard
      icon={visitor.plate ? 'car-outline' : 'account-outline'}
      tone={overstayTone}
      edgeTone={overstayTone}
      title={name}
      subtitle={joinDetails(visitor.unitLabel, formatDateTime(visitor.at))}
      footnote={visitor.plate ?? undefined}
      accessory={
        canWrite && (
          <ActionButton
            key={visitor.id}
            variant="outline"
            isCompact
            label={t('gate.logExit')}
            accessibilityLabel={`${t('gate.logExit')}: ${name}`}
            onPress={() =>
              recordEvent(
                {
                  direction: 'out',
                  decision: 'allow',
                  entryEventId: visitor.id,
                  code: visitor.code ?? undefined,
                },
                name,
              )
            }
          />
        )
      }
    >
      {overstayTone ? (
        <Notice
          tone="gold"
          icon="clock-alert-outline"
          message={t('gate.overstay', { time: formatDateTime(visitor.expectedExitAt) })}
        />
      ) : null}
    </ListCard>
  );
}

export function OnSiteScreen(): ReactElement {
  const { t } = useLocalization();
  const search = useSearch();
  const visitors = useOnSiteVisitors(search.term);
  const count = useOnSiteCount();
  const nowMs = useServerTime(MINUTE_MS);
  return (
    <ListLayout
      title={t('gate.onSiteTitle')}
      subtitle={count === undefined ? undefined : t('gate.onSiteCount', { count })}
      query={visitors}
      search={search}
      empty={{ icon: 'account-multiple-outline', message: t('gate.emptyOnSite') }}
      renderItem={visitor => <VisitorCard visitor={visitor} nowMs={nowMs} />}
    />
  );
}
