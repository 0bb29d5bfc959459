import {
  VOTE_CHOICES,
  type Assembly,
  type Motion,
  type MotionOutcome,
  type RepresentedUnit,
  type VoteChoice,
} from '@gatefold/contract';
import type { ReactElement } from 'react';
import { AppText, Card, Column, ProgressBar, Row, StatusPill } from '@components/common';
import { useAction } from '@hooks/useAction';
import { useLocalization } from '@hooks/useLocalization';
import { useCastVote } from '@services/assemblies.service';
import { joinDetails } from '@utils/text';
import { describeChoiceTotal, describeMotionStatus, listOutcomeNotes } from './assemblyAppearance';
import { BallotField } from './BallotField';
import { DraftControls, VotingControls } from './MotionControls';

const CHOICE_TONES = { yes: 'green', no: 'red', abstain: 'navy' } as const;

function ResultChart(outcome: MotionOutcome): ReactElement {
  const { t } = useLocalization();
  const getWeight = (choice: VoteChoice): number =>
    Number((outcome.resultDetails.shares ?? outcome.result)[choice]);
  const totalWeight = VOTE_CHOICES.reduce((sum, choice) => sum + getWeight(choice), 0);
  return (
    <>
      {VOTE_CHOICES.map(choice => (
        <Column key={choice} gap={4}>
          <Row>
            <Column fill>
              <AppText variant="strong">{t(`assemblies.choices.${choice}`)}</AppText>
            </Column>
            <AppText variant="strongCaption">{describeChoiceTotal(outcome, choice, t)}</AppText>
          </Row>
          <ProgressBar
            fraction={getWeight(choice) / totalWeight}
            tone={CHOICE_TONES[choice]}
            accessibilityLabel={t(`assemblies.choices.${choice}`)}
          />
        </Column>
      ))}
      <AppText variant="caption" tone="secondary">
        {listOutcomeNotes(outcome, t).join('\n')}
      </AppText>
    </>
  );
}

function UnitBallot({
  motion,
  unit: { unitId, label, capacity },
}: {
  motion: Motion;
  unit: RepresentedUnit;
}): ReactElement {
  const { t } = useLocalization();
  const vote = useAction(useCastVote(), t('assemblies.ballot.saved', { label }));
  return (
    <BallotField
      unitLabel={label}
      isProxy={capacity === 'proxy'}
      value={motion.ownVotes.find(ownVote => ownVote.unitId === unitId)?.choice}
      isDisabled={vote.isPending}
      onChange={choice => void vote.run({ params: { id: motion.id, unitId }, body: { choice } })}
    />
  );
}

export function MotionCard({
  assembly,
  motion,
}: {
  assembly: Assembly;
  motion: Motion;
}): ReactElement {
  const { t } = useLocalization();
  const { status, result, resultDetails } = motion;
  const { representedUnits } = assembly;
  const isVoting = status === 'voting';
  return (
    <Card isElevated={isVoting} edgeTone={isVoting ? 'gold' : undefined}>
      <Row>
        <Column fill>
          <AppText variant="caption" tone="secondary">
            {joinDetails(
              t('assemblies.motion.number', { number: assembly.motions.indexOf(motion) + 1 }),
              t(`assemblies.majorities.${motion.majorityType}`),
            )}
          </AppText>
        </Column>
        <StatusPill {...describeMotionStatus(motion, assembly, t)} />
      </Row>
      <AppText variant="button" selectable>
        {motion.text}
      </AppText>
      {status === 'draft' && <DraftControls assembly={assembly} motion={motion} />}
      {isVoting && (
        <>
          {representedUnits.map(unit => (
            <UnitBallot key={unit.unitId} motion={motion} unit={unit} />
          ))}
          <AppText variant="caption" tone="secondary">
            {t(
              representedUnits.length > 0
                ? 'assemblies.ballot.hint'
                : 'assemblies.ballot.observerHint',
            )}
          </AppText>
          <VotingControls assembly={assembly} motion={motion} />
        </>
      )}
      {result && resultDetails && <ResultChart result={result} resultDetails={resultDetails} />}
    </Card>
  );
}
