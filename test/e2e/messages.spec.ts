import { DAY_MS } from '@gatefold/contract';
import {
  createTestMember,
  createTestOrganization,
  expect,
  fillFields,
  findText,
  pressButton,
  selectOption,
  test,
} from '../support/e2e';

async function createCorrespondents(server) {
  const organization = await createTestOrganization(server);
  const resident = await createTestMember(organization, 'resident', { fullName: 'Ana Ruiz' });
  return { admin: organization.admin, resident };
}

async function sendMessage(page, fields) {
  await fillFields(page, fields);
  await pressButton(page, 'Send');
}

test('a resident and the administration converse live', async ({ server, openApp }) => {
  const { admin, resident } = await createCorrespondents(server);
  const page = await openApp(resident, { path: '/messages/new' });
  await sendMessage(page, { Subject: 'Parking', Message: 'Is a space free?' });
  await expect(findText(page, /^Sent$/)).toBeVisible();

  const adminPage = await openApp(admin);
  await pressButton(adminPage, '1 unread conversation');
  await pressButton(adminPage, /^Ana Ruiz Parking/);
  await expect(findText(page, /^Seen$/)).toBeVisible();
  await sendMessage(adminPage, { Message: 'Number 14 is free.' });
  await expect(findText(page, 'Number 14 is free.')).toBeInViewport();
  await expect(findText(adminPage, /^Seen$/)).toBeVisible();
});

test('the administration starts a thread, and a failed send keeps its text', async ({
  server,
  openApp,
}) => {
  const { admin, resident } = await createCorrespondents(server);
  const page = await openApp(admin, { path: '/messages/new' });
  await selectOption(page, 'To', 'Ana Ruiz');
  await sendMessage(page, { Subject: 'Gas meter', Message: 'Could you read it?' });
  await expect(findText(page, /^Sent$/)).toBeVisible();

  // The server stores the message, but its response is lost.
  await page.route('**/message-threads/*/messages', async route => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    return route.abort();
  });
  await sendMessage(page, { Message: 'By Friday, please.' });
  await expect(findText(page, 'No connection to the server.')).toBeVisible();
  const composer = page.getByRole('textbox', { name: 'Message' });
  await expect(composer).toHaveValue('By Friday, please.');

  await page.unrouteAll();
  await pressButton(page, 'Send');
  await expect(composer).toHaveValue('');
  expect((await resident.call('listMessageThreads')).items).toMatchObject([{ unreadCount: 2 }]);
});

test('a long thread opens at its newest message and loads older pages on scroll', async ({
  server,
  openApp,
}) => {
  const { resident } = await createCorrespondents(server);
  server.clock.advanceTime(-DAY_MS);
  const { id } = await resident.call('createMessageThread', {
    body: { subject: 'Noise', body: 'The first message' },
  });
  server.clock.setTime(null);
  for (let index = 1; index <= 60; index++)
    await resident.call('createMessage', { params: { id }, body: { body: `Update ${index}` } });

  const page = await openApp(resident, { path: `/messages/${id}` });
  await expect(findText(page, 'Update 60')).toBeInViewport();
  await findText(page, 'Update 60').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(findText(page, 'Yesterday')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
  await expect(findText(page, 'The first message')).toBeInViewport();
  await expect(findText(page, /^Today$/)).toBeInViewport();
});
