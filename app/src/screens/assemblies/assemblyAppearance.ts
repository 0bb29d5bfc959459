import type {
  Assembly,
  AssemblySummary,
  AssemblyUnit,
  Motion,
  MotionOutcome,
  VoteChoice,
} from '@gatefold/contract';
import type { Status } from '@components/common';
import type { Translate } from '@i18n/types';
import { joinDetails } from '@utils/text';

const STATUS_TONES = { scheduled: 'gold', open: 'green', closed: 'navy' } as const;

export function describeAssemblyStatus({ status }: AssemblySummary, t: Translate): Status {
  return { label: t(`assemblies.statuses.${status}`), tone: STATUS_TONES[status] };
}

export function describeMotionStatus(
  { status, result }: Motion,
  assembly: Assembly,
  t: Translate,
): Status {
  if (result)
    return result.passed
      ? { label: t('assemblies.motion.passed'), tone: 'green' }
      : { label: t('assemblies.motion.notPassed'), tone: 'red' };
  if (status === 'voting') return { label: t('assemblies.motion.voting'), tone: 'gold' };
  return {
    label: t(
      assembly.status === 'closed' ? 'assemblies.motion.notVoted' : 'assemblies.motion.draft',
    ),
    tone: 'navy',
  };
}

export function describeQuorum(
  { quorum, quorumPercent, isWeighted }: Assembly,
  t: Translate,
): string {
  return joinDetails(
    t('assemblies.quorum.units', {
      presentCount: quorum.presentUnitCount,
      count: quorum.unitCount,
    }),
    t(isWeighted ? 'assemblies.quorum.sharePercent' : 'assemblies.quorum.percent', {
      percent: quorum.presentPercent,
    }),
    quorumPercent > 0 && t('assemblies.quorum.needed', { percent: quorumPercent }),
  );
}

export function describeQuorumStatus({ quorum, quorumPercent }: Assembly, t: Translate): string {
  if (quorumPercent === 0) return t('assemblies.quorum.notRequired');
  return t(quorum.isMet ? 'assemblies.quorum.met' : 'assemblies.quorum.notMet');
}

export function describeChoiceTotal(
  { result, resultDetails: { shares } }: MotionOutcome,
  choice: VoteChoice,
  t: Translate,
): string {
  return joinDetails(
    t('assemblies.result.units', { count: result[choice] }),
    shares && t('assemblies.result.share', { share: shares[choice] }),
  );
}

export function listOutcomeNotes({ resultDetails }: MotionOutcome, t: Translate): string[] {
  const { yesPercent, hadQuorum, paperBallotUnitLabels } = resultDetails;
  return [
    t('assemblies.result.yesPercent', { percent: yesPercent }),
    ...(hadQuorum ? [] : [t('assemblies.result.noQuorum')]),
    ...(paperBallotUnitLabels.length > 0
      ? [t('assemblies.result.paperBallots', { labels: paperBallotUnitLabels.join(', ') })]
      : []),
  ];
}

export function describeRepresentative(
  { presence, representativeName }: AssemblyUnit,
  t: Translate,
): string {
  return joinDetails(
    representativeName === null ? t('common.formerMember') : representativeName,
    t(`assemblies.presences.${presence}`),
  );
}
