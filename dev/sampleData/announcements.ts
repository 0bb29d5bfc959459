import { HOUR_MS, type BuiltInRoleKey, type RouteInput } from '@gatefold/contract';
import type { SampleContext } from './sampleContext';

type SampleAnnouncement = RouteInput<'createAnnouncement'>['body'] & {
  ageHours: number;
  roleKeys?: BuiltInRoleKey[];
};

const READ_BY_EVERYONE_AGE_HOURS = 48;

const ANNOUNCEMENTS: SampleAnnouncement[] = [
  {
    ageHours: 1100,
    title: 'Office hours and house rules',
    isPinned: true,
    body: 'The office is open Monday to Friday from 09:00 to 18:00, and on Saturday until 13:00.\n\nQuiet hours are 23:00 to 07:00. Please keep pets on a leash in the gardens, and tell us a day ahead about a move or a large delivery.',
  },
  {
    ageHours: 290,
    title: 'Thank you for the garden day',
    category: 'event',
    body: 'Thirty neighbors planted twelve oaks along the north wall. The children named each one, and the signs go up next month.',
  },
  {
    ageHours: 140,
    title: 'Monthly fees are due on the 10th',
    category: 'payments',
    roleKeys: ['owner', 'resident'],
    body: 'Write your unit as the reference of the transfer, so that we can match your payment the same day.',
  },
  {
    ageHours: 30,
    title: 'Check contractors’ IDs',
    category: 'security',
    roleKeys: ['security', 'supervisor'],
    body: 'The painters start in Tower B this week. Each of them needs a pass and a photo ID.',
  },
  {
    ageHours: 26,
    title: 'Annual assembly',
    category: 'assembly',
    roleKeys: ['owner'],
    body: 'Confirm your attendance in Assemblies.\n\nWe will vote on the budget for the year. If you cannot come, another owner can vote for you by proxy.',
  },
  {
    ageHours: 3,
    title: 'Water off on Saturday',
    category: 'maintenance',
    body: '09:00 to 13:00, towers A and B.\n\nWe are cleaning the cistern and replacing a pump valve. Please store some water the night before, and let the tap run for a minute afterwards.',
  },
];

const BUSINESS_ANNOUNCEMENTS: SampleAnnouncement[] = [
  {
    ageHours: 700,
    title: 'Expecting a client?',
    isPinned: true,
    body: 'Send them a pass from Visitors, and reception will tell you when they arrive.',
  },
  {
    ageHours: 98,
    title: 'Team lunch on the terrace',
    category: 'event',
    body: 'The last Friday of each month at 14:00. Tell reception about any allergies.',
  },
  {
    ageHours: 4,
    title: 'Fire drill next week',
    category: 'security',
    body: 'When the alarm sounds, take the stairs and meet in the parking lot.',
  },
];

export async function seedAnnouncements(context: SampleContext): Promise<void> {
  const { community, business, members, neighbors, server, rewindToDaytime } = context;
  for (const { ageHours, roleKeys, ...content } of ANNOUNCEMENTS) {
    rewindToDaytime(ageHours * HOUR_MS);
    const { id: announcementId } = await members.admin.call('createAnnouncement', {
      body: { ...content, audienceRoleIds: roleKeys?.map(key => community.roleIds[key]) },
    });
    await server.runDueJobs();
    if (roleKeys && !roleKeys.includes('owner')) continue;

    const readers =
      ageHours > READ_BY_EVERYONE_AGE_HOURS
        ? [members.owner, members.resident, ...neighbors]
        : neighbors.slice(0, 4);
    await Promise.all(
      readers.map(reader => reader.call('markAnnouncementsRead', { body: { announcementId } })),
    );
  }

  for (const { ageHours, ...body } of BUSINESS_ANNOUNCEMENTS) {
    rewindToDaytime(ageHours * HOUR_MS);
    await business.admin.call('createAnnouncement', { body });
  }
}
