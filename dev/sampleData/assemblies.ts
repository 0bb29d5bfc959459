import {
  DAY_MS,
  MINUTE_MS,
  type MajorityType,
  type RouteInput,
  type VoteChoice,
} from '@gatefold/contract';
import type { SampleContext } from './sampleContext';

type SampleMotion = [text: string, majorityType?: MajorityType];

async function scheduleAssembly(
  { community: { admin } }: SampleContext,
  body: RouteInput<'createAssembly'>['body'],
  motions: SampleMotion[],
): Promise<{ params: { id: string }; motionIds: string[] }> {
  const params = {
    id: (
      await admin.call('createAssembly', {
        body: { venue: 'Clubhouse', quorumPercent: 50, ...body },
      })
    ).id,
  };
  const motionIds = [];
  for (const [text, majorityType] of motions)
    motionIds.push((await admin.call('createMotion', { params, body: { text, majorityType } })).id);
  return { params, motionIds };
}

/** Opens the vote, and casts `choices` as the neighbors in order. */
async function collectVotes(
  { community, neighbors }: SampleContext,
  id: string,
  choices: VoteChoice[],
): Promise<void> {
  await community.admin.call('updateMotion', { params: { id }, body: { status: 'voting' } });
  for (const [index, neighbor] of neighbors.entries()) {
    const choice = choices[index];
    if (choice)
      await neighbor.call('castVote', {
        params: { id, unitId: neighbor.unitId },
        body: { choice },
      });
  }
}

async function seedClosedAssembly(context: SampleContext): Promise<void> {
  const {
    members: { admin, owner, resident },
    unitIds,
    server,
    getInstant,
  } = context;
  server.clock.setTime(getInstant(-60, '10:00'));
  const { params, motionIds } = await scheduleAssembly(
    context,
    {
      title: 'Roof repairs assembly',
      scheduledAt: getInstant(-45, '19:00'),
      isWeighted: true,
      agenda:
        '1. Inspection of the Tower B roof\n2. Quotes for waterproofing\n3. Short-term rentals',
    },
    [
      ['Waterproof the Tower B roof, paid from the reserve fund'],
      ['Prohibit rentals shorter than 30 days', 'three_quarters'],
    ],
  );
  await owner.call('setProxy', {
    params: { ...params, unitId: unitIds['B-2'] },
    body: { memberId: resident.memberId },
  });
  server.clock.setTime(getInstant(-45, '19:05'));
  await admin.call('updateAssembly', { params, body: { status: 'open' } });
  for (const [index, id] of motionIds.entries()) {
    const choice = index === 0 ? 'yes' : 'no';
    await collectVotes(context, id, ['yes', choice, 'no', 'yes', 'abstain']);
    await resident.call('castVote', { params: { id, unitId: unitIds['B-2'] }, body: { choice } });
    await admin.call('castVote', {
      params: { id, unitId: unitIds['B-12'] },
      body: { choice: 'yes', isPaperBallot: true },
    });
  }
  server.clock.setTime(getInstant(-45, '20:20'));
  await admin.call('updateAssembly', {
    params,
    body: {
      status: 'closed',
      notes: 'Three quotes were compared. The work starts before the rainy season.',
    },
  });
}

async function seedOpenAssembly(context: SampleContext): Promise<void> {
  const { community, server, rewindClock } = context;
  rewindClock(8 * DAY_MS);
  const {
    params,
    motionIds: [motionId = ''],
  } = await scheduleAssembly(
    context,
    {
      title: 'Solar panels assembly',
      scheduledAt: server.clock.getInstant(8 * DAY_MS - 30 * MINUTE_MS),
      agenda: '1. Electricity costs of the common areas\n2. The installer’s proposal\n3. Votes',
    },
    [
      ['Install solar panels on the clubhouse roof', 'two_thirds'],
      ['Spread the cost over six monthly charges'],
    ],
  );
  rewindClock(25 * MINUTE_MS);
  await community.admin.call('updateAssembly', { params, body: { status: 'open' } });
  await collectVotes(context, motionId, ['yes', 'yes', 'no', 'yes']);
  for (const neighbor of context.neighbors.slice(4, 6))
    await neighbor.call('setAssemblyAttendance', { params, body: { isAttending: true } });
}

async function seedScheduledAssembly(context: SampleContext): Promise<void> {
  context.rewindClock(2 * DAY_MS);
  const { params } = await scheduleAssembly(
    context,
    {
      title: 'Annual assembly',
      scheduledAt: context.getInstant(14, '19:00'),
      agenda:
        '1. The administration’s report\n2. Accounts and budget\n3. Election of the committee\n4. Other business',
    },
    [['Approve last year’s accounts'], ['Raise the monthly dues by 4%', 'two_thirds']],
  );
  for (const neighbor of context.neighbors.slice(1, 4))
    await neighbor.call('setAssemblyAttendance', { params, body: { isAttending: true } });
}

export async function seedAssemblies(context: SampleContext): Promise<void> {
  await seedClosedAssembly(context);
  await seedOpenAssembly(context);
  await seedScheduledAssembly(context);
}
