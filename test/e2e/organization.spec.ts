import {
  callSimulator,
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

const getTiles = page => page.getByRole('group', { name: 'Services' }).getByRole('button');

async function switchOrganization(page, name) {
  await pressButton(page, /Switch organization/);
  await page.getByRole('radio', { name }).click();
}

test('acceptance check 1: the creator becomes administrator and Home shows only the enabled modules and SOS', async ({
  server,
  openApp,
}) => {
  const user = await signUpUser(server);
  const page = await openApp(user, { timezoneId: 'America/Bogota' });
  await pressButton(page, 'Create organization');
  await fillFields(page, { Name: 'Los Encinos' });
  for (const name of [
    'Reservations',
    'Maintenance',
    'Assemblies',
    'Accounts',
    'Announcements',
    'Messages',
  ])
    await pressButton(page, name, 'switch');
  await pressButton(page, 'Create organization');

  await expect(getTiles(page)).toHaveText([/Visitors/, /Deliveries/]);
  await expect(page.getByRole('button', { name: /SOS.*Emergency/ })).toBeVisible();
  expect((await user.call('getProfile')).memberships).toMatchObject([
    {
      role: { key: 'administrator' },
      organization: {
        modules: ['visitors', 'deliveries'],
        timeZone: 'America/Bogota',
        currency: 'COP',
      },
    },
  ]);
});

test('the checklist leads to a range of units, the on-duty phone and a location', async ({
  server,
  openApp,
}) => {
  const { admin } = await createTestOrganization(server);
  const page = await openApp(admin);
  await pressButton(page, /Add your units/);
  await pressButton(page, 'Add a range');
  await fillFields(page, { 'First unit': 'A-1', 'Last unit': 'A-300' });
  await expect(findText(page, '300 units: A-1, A-2, A-3 … A-300')).toBeVisible();
  await pressButton(page, 'Add');
  await expect(page.getByRole('button', { name: /^A-2 / })).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, /Set the on-duty phone/);
  await fillFields(page, { 'On-duty phone': '+1 202 555 0100' });
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await pressButton(page, /Add your buildings/);
  await fillFields(page, { Name: 'Main gate' });
  await pressButton(page, 'Save');
  await expect(findText(page, /^Set a position/)).toBeVisible();
  await callSimulator(page, 'setPosition', { lat: 19.5, lng: -99.25 });
  await pressButton(page, 'Use my position');
  await expect(page.getByRole('textbox', { name: 'Position' })).toHaveValue(
    '19.500000, -99.250000',
  );
  await page.getByLabel('Map of the position').click({ position: { x: 60, y: 30 } });
  await pressButton(page, 'Save');
  await pressButton(page, /Add your buildings.*Done/);
  await expect(page.getByRole('button', { name: /Main gate/ })).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, /Invite people/);
  await expect(page.getByRole('heading', { name: 'Invite a person' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Paste' })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(findText(page, 'Get started · 3 of 4')).toBeVisible();
  const [location] = (await admin.call('listLocations')).items;
  expect(location.lat).toBeGreaterThan(19.5);
  expect(location.lng).toBeLessThan(-99.25);
});

test('an empty unit picker leads to adding a unit, and its form keeps the input', async ({
  server,
  openApp,
}) => {
  const { admin } = await createTestOrganization(server);
  const page = await openApp(admin, { path: '/deliveries/new' });
  await fillFields(page, { Carrier: 'Estafeta' });
  await pressButton(page, 'Unit: Select');
  await pressButton(page, 'Add your units');
  await pressButton(page, 'Add one');
  await fillFields(page, { 'Name or number': 'A-3' });
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^A-3 / })).toBeVisible();
  await pressButton(page, 'Back');

  await selectOption(page, 'Unit', 'A-3');
  await pressButton(page, /^Log (and notify|parcel)$/);
  await expect(findText(page, 'Estafeta for A-3 is logged')).toBeVisible();
});

test('the time zone picker finds a city by its Spanish name', async ({ server, openApp }) => {
  const { admin } = await createTestOrganization(server);
  await admin.call('updateProfile', { body: { language: 'es' } });
  const page = await openApp(admin, { path: '/settings/edit' });
  await pressButton(page, 'Zona horaria: Ciudad de México');
  await page.getByPlaceholder('Buscar').fill('nueva york');
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/Nueva York/]);
});

test('a disabled module leaves an open app at once, and the type changes the words', async ({
  server,
  openApp,
}) => {
  const organization = await createTestOrganization(server, { modules: ['visitors'] });
  const residentPage = await openApp(await createTestMember(organization, 'resident'));
  await expect(getTiles(residentPage)).toHaveCount(1);

  const page = await openApp(organization.admin, { path: '/settings' });
  await pressButton(page, 'Visitors', 'switch');
  await pressButton(page, 'Turn off');
  await expect(getTiles(residentPage)).toHaveCount(0);

  await pressButton(page, 'Edit details');
  await pressButton(page, /^Business/, 'radio');
  await pressButton(page, /^Time zone/);
  await fillFields(page, { Search: 'spain' });
  await pressButton(page, /^Madrid/, 'radio');
  await selectOption(page, 'Currency', 'AED');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^Departments/ })).toBeVisible();
  await expect(findText(page, 'Madrid · AED')).toBeVisible();
});

test('deleting a unit that is in use offers to archive it', async ({ server, openApp }) => {
  const organization = await createTestOrganization(server);
  const unitId = await createTestUnit(organization, 'A-3');
  await createTestMember(organization, 'owner', { unitId, fullName: 'Ana Ruiz' });
  const page = await openApp(organization.admin, { path: '/units' });
  await pressButton(page, /^A-3/);
  await expect(page.getByRole('button', { name: /Ana Ruiz.*Owner/ })).toBeVisible();

  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete');
  await page.getByRole('button', { name: 'Archive instead' }).click();
  await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible();
});

test('creates a role in the matrix, and deleting it in use leads to its members', async ({
  server,
  openApp,
}) => {
  const { admin } = await createTestOrganization(server);
  const page = await openApp(admin, { path: '/roles' });
  await pressButton(page, 'New role');
  await pressButton(page, 'Accountant', 'radio');
  for (const [module, level] of [
    ['Vendors', 'Use'],
    ['Announcements', 'None'],
  ])
    await page
      .getByRole('radiogroup', { name: module })
      .getByRole('radio', { name: level })
      .click();
  await pressButton(page, 'Save');
  await pressButton(page, /^Accountant/);

  const role = (await admin.call('listRoles')).items.at(-1);
  expect(role.permissions).toEqual({ accounting: 'admin', vendors: 'write' });
  await admin.call('inviteMember', { body: { roleId: role.id, fullName: 'Irene Solís' } });
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete');
  await page.getByRole('button', { name: 'Go to members' }).click();
  await expect(findText(page, 'Irene Solís')).toBeVisible();
});

test("one person in two organizations never sees the other's data or permissions", async ({
  server,
  openApp,
}) => {
  const first = await createTestOrganization(server, { modules: [] });
  const second = await createTestOrganization(server, {
    user: first.admin,
    name: 'Altavista',
    modules: [],
  });
  const third = await createTestOrganization(server, { name: 'Las Palmas', modules: ['visitors'] });
  await createTestMember(third, 'resident', { user: first.admin });
  await createTestUnit(first, 'Oak 1');
  await createTestUnit(second, 'Pine 2');
  const page = await openApp(first.admin, { path: '/units' });
  await expect(findText(page, 'Oak 1')).toBeVisible();
  await pressButton(page, 'Back');

  // The response is held, so that cached rows of the first organization would be visible.
  const heldRoutes = [];
  await page.route(`**/${second.id}/units?*`, route => heldRoutes.push(route), { times: 1 });
  await switchOrganization(page, 'Altavista');
  await pressButton(page, /Add your units/);
  await expect.poll(() => heldRoutes.length).toBe(1);
  await expect(page.getByText('Oak 1')).toHaveCount(0);
  await heldRoutes[0].continue();
  await expect(findText(page, 'Pine 2')).toBeVisible();
  await pressButton(page, 'Back');

  await switchOrganization(page, 'Las Palmas');
  await expect(getTiles(page)).toHaveText([/Visitors/]);
  await expect(page.getByText(/Get started|Members/)).toHaveCount(0);
  await page.goto('/units');
  await expect(findText(page, 'Not available')).toBeVisible();
});
