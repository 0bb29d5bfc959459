import {
  createTestMember,
  expect,
  fillFields,
  findText,
  pressButton,
  selectOption,
  test,
} from '../support/e2e';
import { createTestHousehold } from '../support/household';

test('acceptance check 6: the resident gets a push and sees the parcel as waiting', async ({
  server,
  openApp,
}) => {
  const { organization, resident, neighbor } = await createTestHousehold(server);
  const residentPage = await openApp(resident);
  const guardPage = await openApp(await createTestMember(organization, 'security'), {
    path: '/deliveries',
  });

  await pressButton(guardPage, 'Log parcel');
  await selectOption(guardPage, 'Unit', 'A-3');
  await pressButton(guardPage, 'DHL', 'radio');
  await pressButton(guardPage, 'Ana Ruiz', 'radio');
  await pressButton(guardPage, 'Log and notify');

  await expect
    .poll(() => server.pushGateway.listPushes(resident.user.id, 'deliveries.logged'))
    .toHaveLength(1);
  await findText(residentPage, '1 parcel waiting').click();
  await expect(
    residentPage.getByRole('button', { name: /A-3 · DHL.*Ana Ruiz.*Waiting/ }),
  ).toBeVisible();

  await expect(findText(guardPage, 'DHL for A-3 is logged.')).toBeVisible();
  await selectOption(guardPage, 'Unit', 'B-1');
  await pressButton(guardPage, 'Log and notify');
  await expect(findText(guardPage, 'DHL for B-1 is logged.')).toBeVisible();
  expect((await neighbor.call('listDeliveries')).items).toMatchObject([{ recipientName: null }]);
  await pressButton(guardPage, 'Done');
  await expect(guardPage.getByRole('radio', { name: 'Waiting 2' })).toBeVisible();
});

test('a guard hands over two parcels at once and returns a third', async ({ server, openApp }) => {
  const { organization, resident, unitId } = await createTestHousehold(server);
  const guard = await createTestMember(organization, 'security');
  for (const carrier of ['DHL', 'UPS', 'FedEx'])
    await guard.call('createDelivery', { body: { unitId, carrier } });
  const page = await openApp(guard, { path: '/deliveries' });

  await pressButton(page, 'Hand over several');
  for (const name of ['DHL', 'UPS']) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Hand over (2)');
  await fillFields(page, { 'Collected by': 'Rosa Peña' });
  await pressButton(page, 'Hand over 2 parcels');

  await page.getByRole('button', { name: /FedEx.*Waiting/ }).click();
  await pressButton(page, 'Return to carrier');
  await page.getByRole('dialog').getByRole('button', { name: 'Return to carrier' }).click();
  await expect(findText(page, 'Returned to the carrier')).toBeVisible();
  expect((await resident.call('listDeliveries')).items).toMatchObject([
    { status: 'returned' },
    { collectedByName: 'Rosa Peña' },
    { collectedByName: 'Rosa Peña' },
  ]);
});
