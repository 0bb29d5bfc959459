import type { ComponentProps, ReactElement } from 'react';
import { Button } from '@components/buttons';
import { EmptyState, SectionHeading } from '@components/common';
import { OutboxStatus } from '@components/common/OutboxStatus';
import { ScreenLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { findVisit, listUnvisitedCheckpoints, selectLocalRun } from '@services/rounds/localRun';
import type { LocalRun } from '@store/rounds.slice';
import { useAppSelector } from '@store/useAppSelector';
import type { Tone } from '@theme/colors';
import { EarlyFinishSheet } from './EarlyFinishSheet';
import { LocationNotice } from './LocationNotice';
import { RouteMap } from './RouteMap';
import { WalkCheckpointCard } from './WalkCheckpointCard';
import { WalkFooter } from './WalkFooter';
import { WalkPanel } from './WalkPanel';

/** A component of its own, so that a new position does not render the checkpoint cards again. */
function WalkMap(props: ComponentProps<typeof RouteMap>): ReactElement {
  const { t } = useLocalization();
  const position = useAppSelector(state => state.rounds.position);
  return (
    <RouteMap
      {...props}
      otherPins={
        position
          ? [
              {
                id: 'guard',
                lat: position.lat,
                lng: position.lng,
                label: t('rounds.walk.you'),
                tone: 'red',
              },
            ]
          : []
      }
    />
  );
}

function WalkContent({ run }: { run: LocalRun }): ReactElement {
  const { t } = useLocalization();
  const nextIndex = run.endedAt
    ? -1
    : run.checkpoints.findIndex((_, index) => !findVisit(run, index));

  function getTone(index: number): Tone {
    if (index === nextIndex) return 'gold';
    return findVisit(run, index) ? 'green' : 'navy';
  }

  return (
    <>
      <WalkPanel run={run} />
      {nextIndex >= 0 && <LocationNotice />}
      <WalkMap checkpoints={run.checkpoints} getTone={getTone} />
      <SectionHeading title={t('rounds.checkpoints')} />
      {run.checkpoints.map((checkpoint, index) => (
        <WalkCheckpointCard
          key={checkpoint.id}
          run={run}
          checkpoint={checkpoint}
          index={index}
          tone={getTone(index)}
          isNext={index === nextIndex}
        />
      ))}
      <OutboxStatus queue="rounds" />
    </>
  );
}

export function RoundWalkScreen(): ReactElement {
  const { t } = useLocalization();
  const { goBack } = useAppNavigation();
  const run = useAppSelector(selectLocalRun);
  // Outside the footer, so that a reason that is being typed at the deadline is still saved.
  const earlyFinishSheet = useDisclosure();
  const isActive = run !== undefined && !run.endedAt;

  return (
    <ScreenLayout
      title={t(isActive ? 'rounds.walk.inProgress' : 'rounds.round')}
      subtitle={run?.routeName}
      footer={
        isActive ? (
          <WalkFooter
            unvisitedCheckpoints={listUnvisitedCheckpoints(run)}
            onFinishEarly={earlyFinishSheet.open}
          />
        ) : (
          <Button label={t('common.done')} onPress={goBack} />
        )
      }
    >
      {run ? <WalkContent run={run} /> : <EmptyState icon="walk" message={t('rounds.walk.none')} />}
      {run && earlyFinishSheet.isOpen && (
        <EarlyFinishSheet
          unvisitedCheckpoints={listUnvisitedCheckpoints(run)}
          onClose={earlyFinishSheet.close}
        />
      )}
    </ScreenLayout>
  );
}
