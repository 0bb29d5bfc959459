import { MINUTE_MS } from '@gatefold/contract';
import {
  callSimulator,
  expect,
  fillFields,
  findText,
  pressButton,
  selectOption,
  test,
} from '../support/e2e';
import { createGateFixture } from '../support/gate';

async function openGate(server, openApp, passDetails) {
  const gate = await createGateFixture(server);
  const { code } = await gate.createPass(passDetails);
  const page = await openApp(gate.guard, { path: '/gate' });
  await expect(findText(page, 'Ready to work offline')).toBeVisible();
  return { gate, code, page };
}

const expectVerdict = (page, text) =>
  expect(page.getByRole('alert').filter({ hasText: text })).toBeVisible();

async function fillWalkIn(page, visitorName) {
  await page.getByRole('button', { name: /Visitor without a pass/ }).click();
  await fillFields(page, { 'Visitor name': visitorName });
  await selectOption(page, 'Unit', 'A-3');
}

test('acceptance check 3: a pass is allowed once, then shows "already used" and logs a denial', async ({
  server,
  openApp,
}) => {
  const { gate, code, page } = await openGate(server, openApp);
  await fillFields(page, { Code: code.toLowerCase() });
  await expectVerdict(page, 'Valid pass');
  await pressButton(page, 'Allow entry');
  await expect(page.getByLabel('Code', { exact: true })).toHaveValue('');

  await page.keyboard.type(`${code} \n`);
  await expectVerdict(page, /already used/);
  expect(await gate.listEvents()).toMatchObject([
    { result: 'denied', reason: 'already_used' },
    { result: 'allowed' },
  ]);

  await pressButton(page, 'Exit', 'radio');
  await expectVerdict(page, 'Visitor leaving');
  await pressButton(page, 'Log exit');
  await expect(findText(page, '0 on site')).toBeVisible();
  expect(await gate.listEvents({ result: 'denied' })).toHaveLength(1);
});

test('a keyboard-type scanner replaces the previous code, and a search finds a plate', async ({
  server,
  openApp,
}) => {
  const { code, page } = await openGate(server, openApp, { plate: 'ABC 123' });
  await page.keyboard.type('ZZZZZZZZ\n');
  await expectVerdict(page, 'Not found');
  await page.keyboard.type(`${code}\n`);
  await expectVerdict(page, 'Valid pass');

  await pressButton(page, 'Clear');
  await pressButton(page, 'Find a pass');
  await fillFields(page, { Search: 'abc-123' });
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Marta Gómez/ })
    .click();
  await expectVerdict(page, 'Valid pass');
});

test('a guard admits, logs a walk-in and an exit offline, and the events upload', async ({
  server,
  openApp,
}) => {
  const { gate, code, page } = await openGate(server, openApp);
  const setOffline = isOffline =>
    Promise.all([
      page.context().setOffline(isOffline),
      callSimulator(page, 'updateState', { isAirplaneModeOn: isOffline }),
    ]);
  await setOffline(true);
  await expect(findText(page, 'Checking against the passes saved')).toBeVisible();
  await fillFields(page, { Code: code });
  await pressButton(page, 'Allow entry');
  await expect(findText(page, '1 on site')).toBeVisible();
  await fillFields(page, { Code: code });
  await expectVerdict(page, /already used/);

  await fillFields(page, { Code: 'ZZZZZZZZ' });
  await expectVerdict(page, 'Cannot verify offline');
  await pressButton(page, 'Manual entry');
  await fillFields(page, { 'Visitor name': 'Iván Soto' });
  await pressButton(page, 'Allow entry');
  await expect(findText(page, 'This is required.')).toBeVisible();
  await fillFields(page, { Reason: 'Host came to the gate' });
  await pressButton(page, 'Allow entry');

  await fillWalkIn(page, 'Luis Ortega');
  await pressButton(page, 'Log entry');
  await pressButton(page, 'Visitors on site');
  await pressButton(page, 'Log exit: Luis Ortega');
  await pressButton(page, 'Back');
  await expect(findText(page, '5 records are saved on this device')).toBeVisible();

  await setOffline(false);
  await expect.poll(gate.listEvents).toHaveLength(5);
  expect((await gate.listOnSiteVisitors()).map(visitor => visitor.visitorName)).toEqual([
    'Iván Soto',
    'Marta Gómez',
  ]);
});

test('the host lets a walk-in in from Home, and the guard sees the answer live', async ({
  server,
  openApp,
}) => {
  const { gate, page } = await openGate(server, openApp);
  const hostPage = await openApp(gate.resident);
  await fillWalkIn(page, 'Luis Ortega');
  await pressButton(page, 'Ask first', 'radio');
  await pressButton(page, 'Ask the host');

  await expect(findText(hostPage, 'Luis Ortega is asking for you')).toBeVisible();
  await pressButton(hostPage, 'Let in');
  await pressButton(page, 'Allow entry');
  await expect(page.getByRole('button', { name: /Luis Ortega.*Allowed/ })).toBeVisible();
});

test('with no answer in 2 minutes, the guard can call or admit with a reason', async ({
  server,
  openApp,
}) => {
  const { gate, page } = await openGate(server, openApp);
  await gate.guard.call('createAccessRequest', {
    body: { visitorName: 'Luis Ortega', unitId: gate.unitId },
  });
  server.clock.advanceTime(2 * MINUTE_MS);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Call Ana Ruiz' })).toBeVisible();
  await pressButton(page, 'Let in anyway');
  await fillFields(page, { Reason: 'Confirmed by phone' });
  await pressButton(page, 'Allow entry');
  await expect
    .poll(gate.listEvents)
    .toMatchObject([{ result: 'allowed', note: 'Confirmed by phone' }]);
});

test('a denylisted name warns the guard, and the denial is exported from the log', async ({
  server,
  openApp,
}) => {
  const { gate, code, page } = await openGate(server, openApp);
  const adminPage = await openApp(gate.admin, { path: '/gate/denylist' });
  await pressButton(adminPage, 'Add to blocked list');
  await fillFields(adminPage, {
    'Full name': 'marta gomez',
    'Note for the guard': 'Call the office',
  });
  await pressButton(adminPage, 'Save');
  await expect(adminPage.getByRole('button', { name: 'Remove: marta gomez' })).toBeVisible();
  await fillFields(page, { Code: code });
  await expectVerdict(page, 'Call the office');

  await adminPage.goto('/gate/log');
  await pressButton(adminPage, 'Denied', 'radio');
  const [download] = await Promise.all([
    adminPage.waitForEvent('download'),
    pressButton(adminPage, 'Export CSV'),
  ]);
  expect((await (await download.createReadStream()).toArray()).join('')).toContain(
    'denied,denylisted,pass,Marta Gómez',
  );
});

test("the camera reads the QR code of the visitor's page", async ({ server, openApp }) => {
  const { gate, page } = await openGate(server, openApp);
  const { url } = await gate.createPass({ visitorName: 'Rosa Peña' });
  const [imageUrl] = /data:image[^"]+/.exec(await (await fetch(url)).text());
  await page.evaluate(async src => {
    const image = Object.assign(new Image(), { src });
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    setInterval(() => canvas.getContext('2d').drawImage(image, 120, 40, 400, 400), 100);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  }, imageUrl);

  await pressButton(page, 'Scan a pass');
  await expectVerdict(page, 'Valid pass');
  await expect(findText(page, 'Rosa Peña')).toBeVisible();
});
