import {
  createTestMember,
  createTestOrganization,
  createTestUnit,
  expect,
  fillFields,
  findText,
  pressButton,
  test,
} from '../support/e2e';

async function openPassForm(server, openApp) {
  const organization = await createTestOrganization(server);
  const resident = await createTestMember(organization, 'resident', {
    unitId: await createTestUnit(organization, 'A-3'),
  });
  const page = await openApp(resident);
  await pressButton(page, 'Visitors');
  await pressButton(page, 'New pass');
  await fillFields(page, { 'Visitor name': 'Marta Gómez' });
  return { page, resident };
}

test('acceptance check 2: a single-use pass for 2 h shows an 8-character code as active', async ({
  server,
  openApp,
}) => {
  const { page } = await openPassForm(server, openApp);
  await pressButton(page, 'Create pass');
  await expect(findText(page, /^[2-9A-HJ-NP-Z]{4} [2-9A-HJ-NP-Z]{4}$/)).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('button', { name: /Marta Gómez.*Active/ })).toBeVisible();
});

test('acceptance check 4: a pass that ends before it starts is not saved', async ({
  server,
  openApp,
}) => {
  const { page, resident } = await openPassForm(server, openApp);
  await fillFields(page, { 'Valid until: Date': '2020-01-01' });
  await pressButton(page, 'Create pass');
  await expect(findText(page, 'The end cannot be before the start.')).toBeVisible();
  expect((await resident.call('listPasses')).items).toEqual([]);

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await expect(findText(page, 'No passes here.')).toBeVisible();
});
