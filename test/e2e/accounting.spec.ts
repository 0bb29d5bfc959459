import { readFile } from 'node:fs/promises';
import { renderIllustration } from '../../dev/photos';
import { createLedgerFixture } from '../support/accounting';
import {
  createTestMember,
  expect,
  fillFields,
  findText,
  pressButton,
  selectOption,
  test,
} from '../support/e2e';

const openCard = (page, name) => page.getByRole('button', { name }).first().click();

async function submitReason(page, actionLabel, reason) {
  await pressButton(page, actionLabel);
  await fillFields(page, { Reason: reason });
  await pressButton(page, actionLabel);
}

test('acceptance check 11: a 100.00 charge and a 40.00 payment show a balance of −60.00', async ({
  server,
  openApp,
}) => {
  const { accountant, owner } = await createLedgerFixture(server);
  const accountantPage = await openApp(accountant, { path: '/accounts' });
  for (const [action, fields, toast] of [
    ['Add charge', { Amount: '100', Description: 'Dues' }, 'Charge added'],
    ['Record payment', { Amount: '40' }, 'Payment recorded'],
  ]) {
    await pressButton(accountantPage, action);
    await selectOption(accountantPage, 'Unit', 'A-1');
    await fillFields(accountantPage, fields);
    await pressButton(accountantPage, 'Save');
    await expect(findText(accountantPage, toast)).toBeVisible();
  }

  const page = await openApp(owner);
  await pressButton(page, 'Accounts');
  await expect(findText(page, /^−60\.00$/)).toBeVisible();
  await expect(findText(page, 'You owe 60.00')).toBeVisible();
});

test('a payment dated the 10th and entered on the 12th from another time zone keeps its date', async ({
  server,
  openApp,
}) => {
  server.clock.setTime('2026-03-12T18:00:00Z');
  const { accountant, owner, unitId } = await createLedgerFixture(server);
  const page = await openApp(accountant, {
    path: `/accounts/units/${unitId}`,
    timezoneId: 'Pacific/Kiritimati',
  });
  await pressButton(page, 'Record payment');
  await fillFields(page, { Amount: '1,250', Date: '2026-03-10' });
  await pressButton(page, 'Save');
  await expect(findText(page, 'Do you mean 1250.00 or 1.25?')).toBeVisible();
  await fillFields(page, { Amount: '1.250,50' });
  await pressButton(page, 'Save');

  const ownerPage = await openApp(owner, { path: '/accounts', timezoneId: 'Pacific/Pago_Pago' });
  for (const openPage of [page, ownerPage])
    await expect(openPage.getByRole('button', { name: /\+1,250\.50.*10 Mar/ })).toBeVisible();

  await pressButton(page, 'Export entries');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export CSV');
  expect(await readFile(await (await download).path(), 'utf8')).toBe(
    '\ufeffdate,unit,kind,description,amount\r\n2026-03-10,A-1,payment,Payment,1250.50\r\n',
  );
});

test('an owner reports a payment with a receipt, and sees the confirmation live', async ({
  server,
  openApp,
}) => {
  const { accountant, owner, postEntry } = await createLedgerFixture(server);
  await postEntry();
  const page = await openApp(owner, { path: '/accounts' });
  await pressButton(page, 'Report a payment');
  await pressButton(page, 'Use it');
  const fileChooser = page.waitForEvent('filechooser');
  const upload = page.waitForResponse(/\/photos(\?|$)/);
  await pressButton(page, 'Gallery');
  await (
    await fileChooser
  ).setFiles({
    name: 'receipt.jpg',
    mimeType: 'image/jpeg',
    buffer: await renderIllustration('receipt'),
  });
  await upload;
  await expect(page.getByLabel('Uploading photo 1')).toBeHidden();
  await pressButton(page, 'Send for review');
  await expect(findText(page, 'In review')).toBeVisible();

  const accountantPage = await openApp(accountant);
  await openCard(accountantPage, '1 payment to review');
  await openCard(accountantPage, 'Ana Ruiz');
  await expect(accountantPage.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await pressButton(accountantPage, 'Confirm payment');
  await pressButton(accountantPage, 'Confirm payment');
  await expect(findText(page, 'You are up to date')).toBeVisible();
});

test('the accountant previews and posts a split, reminds the units and reverses one charge', async ({
  server,
  openApp,
}) => {
  const { accountant } = await createLedgerFixture(server, { shares: ['1', '1', '1', undefined] });
  const page = await openApp(accountant, { path: '/accounts' });
  await pressButton(page, 'Group charges');
  await pressButton(page, 'New group charge');
  await pressButton(page, 'Split by share', 'radio');
  await fillFields(page, { Description: 'Roof repair', 'Total to split': '100' });
  await pressButton(page, 'Preview');
  await expect(findText(page, 'These units have no ownership share: A-4.')).toBeVisible();
  await pressButton(page, 'Close');

  await pressButton(page, 'Units: All units');
  for (const name of ['A-1', 'A-2', 'A-3']) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Preview');
  await expect(page.getByText(/^33\.3\d$/)).toHaveText(['33.34', '33.33', '33.33']);
  await pressButton(page, 'Post charges');
  await expect(page.getByRole('button', { name: /Roof repair.*3 units/ })).toBeVisible();

  await pressButton(page, 'Back');
  await openCard(page, 'Up to 30 days');
  await pressButton(page, 'Send reminders');
  await pressButton(page, 'Send reminders');
  await openCard(page, /A-1.*Reminded on/);
  await openCard(page, 'Roof repair');
  await submitReason(page, 'Reverse entry', 'Exempt');
  await expect(findText(page, 'A reversal cancels this entry.')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(findText(page, 'Up to date')).toBeVisible();
});

test('the accountant creates, edits and pauses monthly dues', async ({ server, openApp }) => {
  const { accountant, getLedger } = await createLedgerFixture(server);
  const page = await openApp(accountant, { path: '/accounts/dues' });
  await pressButton(page, 'New monthly charge');
  await fillFields(page, { Description: 'Maintenance', 'Amount per unit': '850' });
  await page.getByRole('radiogroup', { name: 'First month' }).getByRole('radio').first().click();
  await pressButton(page, 'Preview');
  await pressButton(page, 'Save');
  await openCard(page, /Maintenance.*850\.00 each/);

  await pressButton(page, 'Edit');
  await fillFields(page, { 'Amount per unit': '900' });
  await pressButton(page, 'Preview');
  await pressButton(page, 'Save');
  await pressButton(page, 'Pause');
  await expect(findText(page, 'Paused')).toBeVisible();
  await expect(findText(page, /^900\.00$/)).toBeVisible();
  expect((await getLedger()).balance).toBe('-850.00');
});

test('a buyer switches between their units and sees earlier entries as one opening balance', async ({
  server,
  openApp,
}) => {
  const { organization, unitIds, postEntry } = await createLedgerFixture(server);
  await postEntry({ unitId: unitIds[2], date: '2024-05-01', description: 'Noise fine' });
  const buyer = await createTestMember(organization, 'owner', {
    units: unitIds.slice(1).map(unitId => ({ unitId, relation: 'owner' })),
  });
  const page = await openApp(buyer, { path: '/accounts' });
  await expect(findText(page, 'You are up to date')).toBeVisible();

  await pressButton(page, 'A-3', 'radio');
  await expect(findText(page, 'You owe 100.00')).toBeVisible();
  await expect(findText(page, 'Opening balance')).toBeVisible();
  await expect(page.getByText('Noise fine')).toHaveCount(0);
});

test('the accountant rejects a reported payment and reverses a whole batch', async ({
  server,
  openApp,
}) => {
  const { accountant, owner, unitId, getLedger } = await createLedgerFixture(server);
  const values = { amount: '100.00', date: '2026-03-01' };
  await accountant.call('createChargeBatch', {
    body: { ...values, method: 'fixed', description: 'Roof repair' },
  });
  const { id } = await owner.call('createPaymentReport', { body: { ...values, unitId } });

  const page = await openApp(accountant, { path: `/accounts/reports/${id}` });
  await submitReason(page, 'Reject payment', 'Not on the statement');
  await expect(findText(page, /^Rejected$/)).toBeVisible();

  await page.goto('/accounts/charges');
  await openCard(page, 'Roof repair');
  await submitReason(page, 'Reverse all charges', 'Wrong amount');
  await expect(findText(page, /^Reversed$/)).toBeVisible();
  expect((await getLedger()).balance).toBe('0.00');
});
