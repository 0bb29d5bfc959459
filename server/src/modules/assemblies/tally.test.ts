import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateOutcome, calculateQuorum } from './tally';

function tallyShares(majorityType, sharesByChoice) {
  const ballots = Object.entries(sharesByChoice).flatMap(([choice, shares]) =>
    shares.map((ownershipShare, index) => ({
      unitId: choice + index,
      choice,
      ownershipShare,
      isPresent: true,
    })),
  );
  return calculateOutcome(ballots, ballots, { isWeighted: true, quorumPercent: 0 }, majorityType);
}

test('0.1 + 0.2 against 0.3 is a tie', () => {
  expect(
    tallyShares('simple', { yes: ['0.1', '0.2'], no: ['0.3'], abstain: ['100'] }),
  ).toMatchObject({
    result: { yes: 2, no: 1, abstain: 1, passed: false },
    resultDetails: { yesPercent: 50, shares: { yes: '0.3', no: '0.3', abstain: '100' } },
  });
});

test.each(['simple', 'two_thirds', 'three_quarters'])(
  '%s: abstentions alone do not pass',
  majorityType => {
    expect(tallyShares(majorityType, { abstain: ['1'] })).toMatchObject({
      result: { passed: false },
      resultDetails: { shares: { yes: '0' } },
    });
  },
);

test.each([
  ['two_thirds', 2],
  ['three_quarters', 3],
])('%s passes at its threshold and fails one millionth below it', (majorityType, yesCount) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999_999_999_999 }), millionths => {
      const share = (millionths / 1e6).toFixed(6);
      const yes = Array(yesCount).fill(share);
      expect(tallyShares(majorityType, { yes, no: [share] }).result.passed).toBe(true);
      expect(tallyShares(majorityType, { yes, no: [share, '0.000001'] }).result.passed).toBe(false);
    }),
    { seed: 7 },
  );
});

test.each([
  ['50', 50, true],
  ['50.000001', 49.99, false],
])('a 50%% quorum with 50 present and %s absent is %s%%', (absentShare, presentPercent, isMet) => {
  const units = [
    { ownershipShare: '50', isPresent: true },
    { ownershipShare: absentShare, isPresent: false },
  ];
  expect(calculateQuorum(units, { isWeighted: true, quorumPercent: 50 })).toMatchObject({
    presentPercent,
    isMet,
  });
});

test('an organization with no units does not meet a quorum', () => {
  expect(calculateQuorum([], { isWeighted: false, quorumPercent: 1 }).isMet).toBe(false);
});
