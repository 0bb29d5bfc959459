import { castVoteSchema, type AssemblyUnit } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ListCard, Notice } from '@components/common';
import { ListLayout } from '@components/layouts';
import { FormSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useSearch } from '@hooks/useSearch';
import { useAssemblyUnits, useCastVote, useMotion } from '@services/assemblies.service';
import { showToast } from '@utils/showToast';
import { describeRepresentative } from './assemblyAppearance';
import { BallotField } from './BallotField';

const BALLOT_APPEARANCE = {
  app: { icon: 'cellphone-check', tone: 'green' },
  paper: { icon: 'file-document-check-outline', tone: 'gold' },
  none: { icon: 'home-outline', tone: 'navy' },
} as const;

type PaperBallotSheetProps = { motionId: string; unit: AssemblyUnit; onClose(): void };

function PaperBallotSheet({
  motionId,
  unit: { unitId, label },
  onClose,
}: PaperBallotSheetProps): ReactElement {
  const { t } = useLocalization();
  const castVote = useCastVote();
  const form = useSchemaForm({
    schema: castVoteSchema,
    defaultValues: { isPaperBallot: true },
    async onSubmit(body) {
      await castVote({ params: { id: motionId, unitId }, body });
      showToast(t('assemblies.ballot.saved', { label }));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('assemblies.paper.sheetTitle')}
      form={form}
      submitLabel={t('assemblies.paper.record')}
      onClose={onClose}
    >
      <BallotField unitLabel={label} {...form.bindField('choice')} />
    </FormSheet>
  );
}

export function PaperBallotsScreen({ route }: ScreenProps<'PaperBallots'>): ReactElement {
  const { t } = useLocalization();
  const { assemblyId, motionId } = route.params;
  const motion = useMotion({ params: { id: motionId } }).data;
  const isVoting = !motion || motion.status === 'voting';
  const search = useSearch();
  const [selectedUnit, setSelectedUnit] = useState<AssemblyUnit>();

  function renderUnit(unit: AssemblyUnit): ReactElement {
    const kind = unit.ballotKind ?? 'none';
    const { icon, tone } = BALLOT_APPEARANCE[kind];
    return (
      <ListCard
        icon={icon}
        tone={tone}
        title={unit.label}
        subtitle={describeRepresentative(unit, t)}
        status={{ label: t(`assemblies.paper.kinds.${kind}`), tone }}
        onPress={isVoting && kind !== 'app' ? () => setSelectedUnit(unit) : undefined}
      />
    );
  }

  return (
    <>
      <ListLayout
        title={t('assemblies.paper.title')}
        subtitle={motion?.text}
        query={useAssemblyUnits({
          params: { id: assemblyId },
          query: { motionId, search: search.term },
        })}
        search={search}
        header={
          <Notice
            message={t(isVoting ? 'assemblies.paper.hint' : 'assemblies.errors.motion_not_voting')}
          />
        }
        empty={{ icon: 'vote-outline', message: t('assemblies.attendance.empty') }}
        getKey={unit => unit.unitId}
        renderItem={renderUnit}
      />
      {selectedUnit && (
        <PaperBallotSheet
          motionId={motionId}
          unit={selectedUnit}
          onClose={() => setSelectedUnit(undefined)}
        />
      )}
    </>
  );
}
