import { execFileSync } from 'node:child_process';
import { DAY_MS } from '@gatefold/contract';
import { findExecutable } from '../../dev/findExecutable';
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

async function readQrCode(page) {
  const path = test.info().outputPath('pass.png');
  await page.screenshot({ path });
  return execFileSync('zbarimg', ['--quiet', '--raw', '--nodbus', path], {
    encoding: 'utf8',
  }).trim();
}

test('zbarimg reads the code from the pass and from the page of its shared link', async ({
  server,
  openApp,
}) => {
  test.skip(!findExecutable('zbarimg'), 'zbarimg is not on PATH');
  const { page, resident } = await openPassForm(server, openApp);
  await pressButton(page, 'Create pass');
  await expect(page.getByRole('img', { name: 'QR code of the pass' })).toBeVisible();
  await expect(page.getByText('Pass created')).toBeHidden();
  const [{ code }] = (await resident.call('listPasses')).items;
  expect(await readQrCode(page)).toBe(code);

  await pressButton(page, 'Share pass');
  await expect(findText(page, 'Invitation copied')).toBeVisible();
  const message = await page.evaluate(() => navigator.clipboard.readText());
  expect(message).toContain(code);
  expect(await readQrCode(await openApp(null, { path: /http\S+/.exec(message)[0] }))).toBe(code);
});

test('a host extends and revokes a weekly pass, then invites the visitor again', async ({
  server,
  openApp,
}) => {
  const { page, resident } = await openPassForm(server, openApp);
  await pressButton(page, 'Weekly schedule', 'switch');
  await pressButton(page, 'Tue', 'checkbox');
  await pressButton(page, 'Fri', 'checkbox');
  await fillFields(page, { 'Vehicle plate': 'abc 123' });
  await pressButton(page, 'Create pass');
  await expect(findText(page, 'Tue, Fri 08:00 to 14:00')).toBeVisible();

  await pressButton(page, 'Extend pass');
  await pressButton(page, '1 day', 'radio');
  await pressButton(page, 'Save');
  await expect(findText(page, 'Pass extended')).toBeVisible();
  for (const label of ['Revoke pass', 'Revoke pass', 'Invite again', 'Create pass'])
    await pressButton(page, label);
  await expect(page.getByRole('button', { name: 'Share pass' })).toBeVisible();

  const { items } = await resident.call('listPasses');
  const details = {
    visitorName: 'Marta Gómez',
    plate: 'ABC 123',
    multiUse: true,
    schedule: { weekdays: [2, 5] },
  };
  expect(items).toMatchObject([
    { ...details, status: 'active' },
    { ...details, status: 'revoked' },
  ]);
  expect(Date.parse(items[1].validTo) - Date.parse(items[1].validFrom)).toBe(91 * DAY_MS);
});
