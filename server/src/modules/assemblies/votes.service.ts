import type { Vote } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { requirePermission } from '../../http/requirePermission';
import { publishChange } from '../../realtime/publish';
import { requireActiveUnit } from '../organization/units.service';
import { recordAssemblyEvent } from './assemblyEvents';
import { listVotes, upsertVote } from './motions.repository';
import { assertVoting, lockMotion } from './motions.service';
import { confirmAttendance, markUnitPresent } from './presences.service';
import { listRepresentatives } from './representatives.repository';

/** A vote replaces the unit's earlier one, except that a paper ballot never replaces a vote cast in the app. */
export function castVote(context: MemberContext, vote: Vote): Promise<Vote> {
  const { motionId, unitId, isPaperBallot } = vote;
  return runInTransaction(context, async context => {
    const { assembly, motion } = await lockMotion(context, motionId);
    const { label } = await requireActiveUnit(context, unitId);
    const representatives = await listRepresentatives(context, assembly.id, { unitIds: [unitId] });
    const memberIds = representatives.map(representative => representative.memberId);
    if (isPaperBallot) requirePermission(context, 'assemblies:admin', 'isPaperBallot');
    else if (!memberIds.includes(context.member.id))
      throw new ApiError(
        'permission_denied',
        `The caller neither owns unit (${unitId}) nor holds its proxy`,
      );
    assertVoting(motion);

    if (isPaperBallot) {
      const [storedVote] = await listVotes(context, [motionId], [unitId]);
      if (storedVote && !storedVote.isPaperBallot)
        throw new ApiError('unit_already_voted', `unit (${unitId}) has voted in the app`);
      if (storedVote?.choice === vote.choice) return vote;
      await markUnitPresent(context, assembly.id, unitId);
      await recordAssemblyEvent(context, assembly, 'paper_ballot_recorded', { label });
    } else {
      await confirmAttendance(context, assembly.id);
    }
    await upsertVote(context, {
      ...vote,
      castByMemberId: context.member.id,
      castAt: context.clock.now(),
    });
    publishChange(context, { memberIds, permissions: ['assemblies:admin'] }, 'assemblies');
    return vote;
  });
}
