import { expect, onTestFinished, test, vi } from 'vitest';
import {
  createTestMember,
  createTestOrganization,
  createTestUnit,
  expectFieldError,
  runConcurrently,
  setUpFixture,
  setUpTestServer,
} from '../../support/api';
import { createManager, listMembers, sendJoinRequest } from './fixtures';

const server = setUpTestServer();
const organization = setUpFixture(() => createTestOrganization(server));

const HEADER = 'unit,name,email,phone,role,relation';
const LINES = [
  'A-1,Ana Ruiz,ana@example.com,,owner,',
  'A-2,Ana Ruiz,ana@example.com,,,owner',
  'a-2,Eva Marín,eva@example.com,,inquilina,',
  'A-1,Leo Ruiz,,,,household',
  'A-3,,,,,',
  ',Carlos Díaz,,5512345678,guardia,',
];

function sendImport(lines, { caller = organization.admin, dryRun = false } = {}) {
  return caller.send('importMembers', { query: { dryRun }, body: [HEADER, ...lines].join('\n') });
}

async function listPreviewErrors(lines, caller) {
  const { body } = await sendImport(lines, { caller, dryRun: true });
  return body.errors.map(({ row, column, code }) => [row, column, code]);
}

async function readState() {
  const { admin } = organization;
  await server.runDueJobs();
  return {
    invitations: await listMembers(admin, { status: 'invited' }),
    unitLabels: (await admin.call('listUnitOptions')).items.map(unit => unit.label),
    mailCount: server.mailer.sentMails.length,
    auditEventCount: (await admin.call('listAuditEvents')).items.length,
  };
}

test('a dry run shows the plan and stores nothing', async () => {
  const stateBefore = await readState();
  const { body } = await sendImport(LINES, { dryRun: true });
  expect(body.rows.map(row => row.action)).toEqual([
    'invite',
    'add_unit',
    'invite',
    'invite',
    'create_unit',
    'invite',
  ]);
  expect(body.summary).toEqual({ newUnitCount: 3, mailCount: 2, codeCount: 2 });
  expect(await readState()).toEqual(stateBefore);
});

test('concurrent applies create each unit, invitation and mail once', async () => {
  const { mailCount } = await readState();
  const responses = await runConcurrently(3, () => sendImport(LINES));
  expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
  expect(await readState()).toMatchObject({
    unitLabels: ['A-1', 'A-2', 'A-3'],
    mailCount: mailCount + 2,
    invitations: [
      {
        fullName: 'Ana Ruiz',
        role: { key: 'owner' },
        units: [
          { label: 'A-1', relation: 'owner', isOccupant: true },
          { label: 'A-2', relation: 'owner', isOccupant: false },
        ],
      },
      { fullName: 'Carlos Díaz', role: { key: 'security' }, units: [] },
      {
        fullName: 'Eva Marín',
        role: { key: 'resident' },
        units: [{ label: 'A-2', relation: 'tenant' }],
      },
      { fullName: 'Leo Ruiz', email: null, units: [{ relation: 'household' }] },
    ],
  });
});

test('a repeat changes nothing, also after people joined under other details', async () => {
  const { body } = await sendImport(LINES);
  for (const index of [0, 3])
    expect((await sendJoinRequest(server, body.rows[index].inviteCode)).status).toBe(201);
  const stateBefore = await readState();
  const repeat = await sendImport(LINES);
  expect(repeat.body.rows.map(row => [row.action, row.inviteCode])).toEqual(
    Array(6).fill(['none', null]),
  );
  expect(await readState()).toEqual(stateBefore);
});

test('one invalid row prevents every row', async () => {
  const stateBefore = await readState();
  expectFieldError(
    await sendImport([...LINES, 'A-9,Luz,luz@,,,']),
    'rows.8.email',
    'invalid_email',
  );
  expect(await readState()).toEqual(stateBefore);
});

test('a later table adds the address of a person who had none', async () => {
  await sendImport(['A-1,Leo Ruiz,,,,']);
  const { body } = await sendImport(['A-1,LEO RUIZ,leo@example.com,,,']);
  expect(body.rows).toMatchObject([{ action: 'add_email' }]);
  const { invitations } = await readState();
  expect(invitations).toMatchObject([{ fullName: 'Leo Ruiz', email: 'leo@example.com' }]);
  expect(server.mailer.listMails('leo@example.com')).toMatchObject([
    { text: expect.stringContaining(invitations[0].inviteCode) },
  ]);
});

test('people who share a name are one person only with the same phone or unit', async () => {
  const lines = [
    'A-1,José Paz',
    'A-2,José Paz',
    'A-2,Jose paz',
    'B-1,Luz Soto,,551',
    'B-2,Luz Soto,,551',
    'B-2,Luz Soto,,552',
  ];
  const { body } = await sendImport(lines);
  expect(body.rows.map(row => row.action)).toEqual([
    'invite',
    'invite',
    'none',
    'invite',
    'add_unit',
    'invite',
  ]);
  expect((await sendImport(lines)).body.rows.map(row => row.action)).toEqual(Array(6).fill('none'));
});

test.each([
  ['Ático 1', 'ATICO  1'],
  ['Peña 2', 'pena 2'],
  ['Straße 3', 'STRASSE 3'],
  ['Søndre 4', 'Sondre 4'],
  ['1ºA', '1oa'],
  ['101', '１０１'],
  ['A-5', 'A–5'],
])('the stored unit %s matches %s', async (label, spelling) => {
  await createTestUnit(organization, label);
  await sendImport([`${spelling},Ana`]);
  expect(await readState()).toMatchObject({
    unitLabels: [label],
    invitations: [{ units: [{ label }] }],
  });
});

test('finds a custom role by name, and defaults to employee in a business', async () => {
  await organization.admin.call('createRole', { body: { name: 'Tesorería', permissions: {} } });
  await organization.admin.call('updateOrganization', { body: { type: 'business' } });
  const { body } = await sendImport([',Ana,,,TESORERIA,', 'Sales,Luz']);
  expect(body.rows.map(row => row.role.name)).toEqual(['Tesorería', 'Employee']);
});

test('reports rows that contradict an earlier row', async () => {
  expect(
    await listPreviewErrors([
      'A-1,Ana,ana@example.com,,owner,owner',
      'A-1,Leo,ana@example.com,,,household',
      'A-2,Ana,ana@example.com,,security,',
      'A-1,Ana,ana@example.com,,,tenant',
    ]),
  ).toEqual([
    [3, 'email', 'import_email_shared'],
    [4, 'role', 'import_rows_conflict'],
    [5, 'relation', 'import_rows_conflict'],
  ]);
});

test('reports an archived unit', async () => {
  const id = await createTestUnit(organization, 'A-1');
  await organization.admin.call('updateUnit', { params: { id }, body: { isArchived: true } });
  expect(await listPreviewErrors(['a-1,Ana'])).toEqual([[2, 'unit', 'import_unit_archived']]);
});

test('reports what members:write could not do row by row', async () => {
  await createTestUnit(organization, 'A-1');
  const { user } = await createTestMember(organization, 'resident');
  const lines = ['A-1,Ana', 'A-2,Luz', ',Leo,,,security,', `A-1,,${user.email}`];
  expect(await listPreviewErrors(lines, await createManager(organization, 'write'))).toEqual([
    [3, 'unit', 'import_unit_missing'],
    [4, 'role', 'permission_denied'],
    [5, 'name', 'permission_denied'],
  ]);
});

test('a resident who also owns a unit gets the owner role, if the caller may grant it', async () => {
  const { admin, roleIds } = organization;
  const lines = [',Ana,ana@example.com,,resident,', ',Ana,ana@example.com,,owner,'];
  await admin.call('updateRole', {
    params: { id: roleIds.owner },
    body: { permissions: { accounting: 'admin' } },
  });
  expect(await listPreviewErrors(lines, await createManager(organization, 'write'))).toEqual([
    [3, 'role', 'permission_denied'],
  ]);
  await sendImport(lines);
  expect((await readState()).invitations).toMatchObject([{ role: { key: 'owner' } }]);
});

test('matches a unit whatever separates its letters from its number', async () => {
  for (const label of ['A-3', '1-11', 'B1', 'B-1']) await createTestUnit(organization, label);
  const { body } = await sendImport(['a3', 'A 3', 'A - 3', '1 11', '11-1', '111', 'b-1', 'b1'], {
    dryRun: true,
  });
  expect(body.rows.map(row => row.unitLabel).join()).toBe('A-3,A-3,A-3,1-11,11-1,111,B-1,B1');
});

test('sends a password reset while the mail of an import is blocked', async () => {
  const { admin } = organization;
  const sendMail = server.mailer.sendMail.bind(server.mailer);
  let releaseInvitations;
  const release = new Promise(resolve => (releaseInvitations = resolve));
  const spy = vi
    .spyOn(server.mailer, 'sendMail')
    .mockImplementation(mail => (mail.to === admin.user.email ? sendMail(mail) : release));
  onTestFinished(() => {
    releaseInvitations();
    spy.mockRestore();
  });

  await sendImport(Array.from({ length: 20 }, (_, index) => `,,person${index}@example.com`));
  await admin.call('requestPasswordReset', { body: { email: admin.user.email } });
  await expect.poll(() => server.mailer.listMails(admin.user.email)).toHaveLength(1);
});
