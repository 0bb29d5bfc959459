import { DAY_MS, HOUR_MS } from '@gatefold/contract';
import { ApiCaller } from '../ApiCaller';
import { createTestMember, signUpUser } from '../factories';
import { TEST_EMAIL_DOMAIN, TEST_PASSWORD } from '../testLogins';
import type { SampleContext } from './sampleContext';

const COMMUNITY_TABLE = `unit,name,email,phone,role,relation
A-1,Andrés Ortiz,andres@${TEST_EMAIL_DOMAIN},+12025550171,resident,household
B-1,Camila Ibarra,camila@${TEST_EMAIL_DOMAIN},+12025550172,resident,household
,Benito Salgado,benito@${TEST_EMAIL_DOMAIN},+12025550173,security,
C-7,Amparo Lima,,+12025550174,resident,household
B-12,Ernesto Muñoz,,,resident,household`;

async function seedJoinRequests({ server, community, rewindClock }: SampleContext): Promise<void> {
  const { admin } = community;
  rewindClock(20 * DAY_MS);
  await admin.call('importMembers', { body: 'unit,name,relation\nB-3,Jonas Weiss,household' });
  rewindClock(2 * DAY_MS);
  const { rows } = await admin.call('importMembers', { body: COMMUNITY_TABLE });
  const { code } = await admin.call('rotateJoinCode');

  rewindClock(5 * HOUR_MS);
  for (const { fullName, email, inviteCode } of rows.slice(0, 2)) {
    const user = await signUpUser(server, { fullName: fullName ?? '', email: email ?? '' });
    await user.call('joinOrganization', { body: { inviteCode: inviteCode ?? '' } });
  }
  const applicant = await signUpUser(server, {
    fullName: 'Diana Robles',
    email: `diana@${TEST_EMAIL_DOMAIN}`,
  });
  await applicant.call('joinOrganization', {
    body: { inviteCode: code ?? '', note: 'I rent a room in A-2 from this month.' },
  });
}

export async function seedMembers(context: SampleContext): Promise<void> {
  const { server, community, business, facility, members, rewindClock } = context;
  rewindClock(12 * DAY_MS);
  const departingEmployee = await createTestMember(community, 'employee', {
    user: await signUpUser(server, {
      fullName: 'Óscar Beltrán',
      email: `oscar@${TEST_EMAIL_DOMAIN}`,
    }),
  });
  await departingEmployee.call('leaveOrganization', { params: { id: departingEmployee.memberId } });
  await departingEmployee.call('requestDeletion');
  await new ApiCaller(server.url).call('signIn', {
    body: { email: members.owner.user.email, password: TEST_PASSWORD, deviceName: 'Pixel 9' },
  });

  await seedJoinRequests(context);
  await business.admin.call('importMembers', {
    body: `department,name,email\nSales,Renata Cruz,renata@${TEST_EMAIL_DOMAIN}\nStudio,Iker Navarro,iker@${TEST_EMAIL_DOMAIN}`,
  });
  await facility.admin.call('importMembers', { body: 'name,role\nFermín Aguilar,security' });
}
