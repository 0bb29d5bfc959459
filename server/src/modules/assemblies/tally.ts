import {
  parseShare,
  serializeShare,
  sumIntegers,
  type MajorityType,
  type MotionOutcome,
  type Quorum,
  type Vote,
  type VoteChoice,
} from '@gatefold/contract';

export type VotingUnit = {
  unitId: string;
  label: string;
  ownershipShare: string | null;
  isPresent: boolean;
};
/** One unit, or `unitCount` units with the sum of their shares. */
export type UnitGroup = Pick<VotingUnit, 'ownershipShare' | 'isPresent'> & { unitCount?: number };
type VotingRules = { isWeighted: boolean; quorumPercent: number };

const MAJORITY_CONDITIONS: Record<MajorityType, (yes: bigint, no: bigint) => boolean> = {
  simple: (yes, no) => yes > no,
  two_thirds: (yes, no) => 3n * yes >= 2n * (yes + no),
  three_quarters: (yes, no) => 4n * yes >= 3n * (yes + no),
};

function countUnits(units: readonly UnitGroup[]): number {
  return units.reduce((total, { unitCount = 1 }) => total + unitCount, 0);
}

function sumWeights(units: readonly UnitGroup[], { isWeighted }: VotingRules): bigint {
  if (!isWeighted) return BigInt(countUnits(units));
  return sumIntegers(units.map(unit => parseShare(unit.ownershipShare ?? '0')));
}

/** Rounds down, so that a value below a threshold is never displayed as reaching it. */
function calculatePercent(part: bigint, total: bigint): number {
  return total === 0n ? 0 : Number((part * 10_000n) / total) / 100;
}

export function calculateQuorum(units: readonly UnitGroup[], rules: VotingRules): Quorum {
  const presentUnits = units.filter(unit => unit.isPresent);
  const presentWeight = sumWeights(presentUnits, rules);
  const totalWeight = sumWeights(units, rules);
  return {
    unitCount: countUnits(units),
    presentUnitCount: countUnits(presentUnits),
    presentPercent: calculatePercent(presentWeight, totalWeight),
    isMet: presentWeight * 100n >= (totalWeight || 1n) * BigInt(rules.quorumPercent),
  };
}

/** A motion passes with a quorum, at least one yes vote, and its majority of the yes and no votes. */
export function calculateOutcome(
  units: readonly VotingUnit[],
  votes: readonly Vote[],
  rules: VotingRules,
  majorityType: MajorityType,
): MotionOutcome {
  const votesByUnitId = new Map(votes.map(vote => [vote.unitId, vote]));
  function tallyChoice(choice: VoteChoice): { unitCount: number; weight: bigint } {
    const voters = units.filter(unit => votesByUnitId.get(unit.unitId)?.choice === choice);
    return { unitCount: voters.length, weight: sumWeights(voters, rules) };
  }
  const yes = tallyChoice('yes');
  const no = tallyChoice('no');
  const abstain = tallyChoice('abstain');
  const hadQuorum = calculateQuorum(units, rules).isMet;
  const hasMajority = yes.weight > 0n && MAJORITY_CONDITIONS[majorityType](yes.weight, no.weight);

  return {
    result: {
      yes: yes.unitCount,
      no: no.unitCount,
      abstain: abstain.unitCount,
      passed: hadQuorum && hasMajority,
    },
    resultDetails: {
      hadQuorum,
      yesPercent: calculatePercent(yes.weight, yes.weight + no.weight),
      shares: rules.isWeighted
        ? {
            yes: serializeShare(yes.weight),
            no: serializeShare(no.weight),
            abstain: serializeShare(abstain.weight),
          }
        : null,
      paperBallotUnitLabels: units
        .filter(unit => votesByUnitId.get(unit.unitId)?.isPaperBallot)
        .map(unit => unit.label),
    },
  };
}
