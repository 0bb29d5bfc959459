import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { confirmAction } from '../support/confirmAction';
import {
  createTestMember,
  createTestOrganization,
  createTestUnit,
  expect,
  fillFields,
  findText,
  pressButton,
  selectOption,
  signUpUser,
  test,
} from '../support/e2e';

const CODE_PATTERN = /^[2-9A-HJ-NP-Z]{5} [2-9A-HJ-NP-Z]{5}$/;

async function openMembers(server, openApp) {
  const organization = await createTestOrganization(server);
  const unitId = await createTestUnit(organization, 'A-3');
  return { organization, unitId, page: await openApp(organization.admin, { path: '/members' }) };
}

test('an invited person follows the mailed link, signs up and reaches Home on approval', async ({
  server,
  openApp,
}) => {
  const { page } = await openMembers(server, openApp);
  const email = `${randomUUID()}@gatefold.test`;
  await pressButton(page, 'Invite a person');
  await fillFields(page, { 'E-mail': email });
  await selectOption(page, 'Add unit', 'A-3');
  await selectOption(page, 'Role', 'Owner');
  await pressButton(page, 'Send invitation');
  await expect(findText(page, CODE_PATTERN)).toBeVisible();
  await server.runDueJobs();

  const invitee = await openApp(null, {
    path: /\/join\S+/.exec(server.mailer.listMails(email)[0].text)[0],
  });
  await pressButton(invitee, 'Create an account');
  await fillFields(invitee, { 'Full name': 'Ana Ruiz', 'E-mail': email, Password: TEST_PASSWORD });
  await pressButton(invitee, 'Sign up');
  await pressButton(invitee, 'Ask to join');
  await expect(findText(invitee, 'Waiting for approval')).toBeVisible();

  await pressButton(page, 'Approve');
  await expect(findText(invitee, 'Los Encinos · A-3')).toBeVisible();
  await expect(findText(page, 'Record sale')).toBeVisible();
});

test('a request by join code gets its role and unit on approval', async ({ server, openApp }) => {
  const { page } = await openMembers(server, openApp);
  await pressButton(page, 'More actions');
  await pressButton(page, /^Join code/);
  await pressButton(page, 'Create join code');
  const code = await findText(page, CODE_PATTERN).textContent();

  const applicant = await openApp(await signUpUser(server, { fullName: 'Luz Soto' }));
  await pressButton(applicant, 'Join with an invite code');
  await fillFields(applicant, { 'Invite code': 'WRONG', Message: 'I rent A-3' });
  await pressButton(applicant, 'Ask to join');
  await expect(findText(applicant, 'This code is not correct')).toBeVisible();
  await fillFields(applicant, { 'Invite code': code.toLowerCase() });
  await pressButton(applicant, 'Ask to join');

  await pressButton(page, 'Back');
  await pressButton(page, /^Luz Soto/);
  await expect(findText(page, 'I rent A-3')).toBeVisible();
  await pressButton(page, 'Choose a role and approve');
  await selectOption(page, 'Role', 'Resident');
  await selectOption(page, 'Add unit', 'A-3');
  await pressButton(page, 'Approve');
  await expect(findText(applicant, 'Los Encinos · A-3')).toBeVisible();
});

test('a pasted table is corrected, imported, handed over and approved at once', async ({
  server,
  openApp,
}) => {
  const { page } = await openMembers(server, openApp);
  const table = 'Unidad\tNombre\tRol\nA-3\tJosé Peña\tPropietario\nB-1\tLuz Soto\t';
  await pressButton(page, 'Paste');
  await fillFields(page, { 'Your table': `${table}Chef` });
  await pressButton(page, 'Preview');
  await expect(findText(page, 'Row 3 · Role')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByLabel('Your table')).toHaveValue(`${table}Chef`);
  await fillFields(page, { 'Your table': table });
  await pressButton(page, 'Preview');
  await expect(findText(page, 'B-1 (new)')).toBeVisible();
  await pressButton(page, 'Import 2 rows');
  await pressButton(page, 'Codes to hand over');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export CSV'),
  ]);
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toContain('A-3,José Peña');
  for (const [, inviteCode] of csv.matchAll(/code=(\w+)/g))
    await (await signUpUser(server)).call('joinOrganization', { body: { inviteCode } });

  await pressButton(page, 'Back');
  await expect(findText(page, '2 requests to join')).toBeVisible();
  await pressButton(page, 'Review');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Approve 2 people');
  await expect(findText(page, 'Nobody is waiting for approval.')).toBeVisible();
});

test("suspension, reactivation, move-out and removal reach the member's open app", async ({
  server,
  openApp,
}) => {
  const { organization, unitId, page } = await openMembers(server, openApp);
  const tenant = await openApp(
    await createTestMember(organization, 'resident', { fullName: 'Eva Marín', unitId }),
  );
  await expect(findText(tenant, 'Los Encinos · A-3')).toBeVisible();
  await pressButton(page, /Eva Marín.*Active/);

  await confirmAction(page, 'Suspend');
  await expect(findText(tenant, 'Suspended')).toBeVisible();
  await pressButton(page, 'Reactivate');
  await expect(findText(tenant, 'Los Encinos · A-3')).toBeVisible();
  await confirmAction(page, 'Move out');
  await expect(findText(tenant, /^Los Encinos$/)).toBeVisible();
  await confirmAction(page, 'Remove member');
  await expect(findText(tenant, 'Welcome, Eva Marín')).toBeVisible();
  await expect(findText(page, 'Active 1')).toBeVisible();
});

test('a sale to a new person leads to their invitation', async ({ server, openApp }) => {
  const { organization, unitId, page } = await openMembers(server, openApp);
  const seller = await createTestMember(organization, 'owner', { fullName: 'Ana Ruiz', unitId });
  await pressButton(page, /Ana Ruiz.*Active/);
  await confirmAction(page, 'Record sale');
  await expect(page.getByRole('button', { name: 'Unit: A-3' })).toBeVisible();
  expect((await seller.call('getProfile')).memberships[0].units).toEqual([]);
});
