import { addDays, getLocalDate } from '../../server/src/utils/calendar';
import {
  createTestOrganization,
  expect,
  fillFields,
  findText,
  pressButton,
  selectOption,
  test,
} from '../support/e2e';
import { createTestHousehold } from '../support/household';
import { createTestArea, getReservation } from '../support/reservations';

const DATE = addDays(getLocalDate(new Date(), 'America/Mexico_City'), 3);

async function selectDate(page, date = DATE) {
  await pressButton(page, 'Go to a date');
  await fillFields(page, { Date: date });
}

async function openReservationSheet(page, timeRanges) {
  await pressButton(page, 'Reservations');
  await pressButton(page, /^Clubhouse/);
  await selectDate(page);
  for (const timeRange of timeRanges) await pressButton(page, `${timeRange}, Free`, 'checkbox');
  await pressButton(page, 'Continue');
  return page;
}

test('acceptance check 5: a second booking of 18:00–19:00 is rejected as an overlap', async ({
  server,
  openApp,
}) => {
  const { admin, resident, neighbor } = await createTestHousehold(server);
  await createTestArea(admin);
  const residentPage = await openReservationSheet(await openApp(resident), ['18:00–19:00']);
  const neighborPage = await openReservationSheet(await openApp(neighbor), ['18:00–19:00']);

  await pressButton(residentPage, 'Book');
  await expect(findText(residentPage, 'Booking made')).toBeVisible();
  await pressButton(neighborPage, 'Book');
  await expect(findText(neighborPage, 'That time overlaps another booking.')).toBeVisible();
  await pressButton(neighborPage, 'Close');
  await expect(neighborPage.getByRole('checkbox', { name: '18:00–19:00, Taken' })).toBeDisabled();
  expect((await admin.call('listReservations')).items).toHaveLength(1);
});

test('a resident requests adjacent slots, is approved live and cancels', async ({
  server,
  openApp,
}) => {
  const { admin, resident } = await createTestHousehold(server);
  await createTestArea(admin, { needsApproval: true });
  const page = await openReservationSheet(await openApp(resident), ['16:00–17:00', '18:00–19:00']);
  await fillFields(page, { Guests: '11' });
  await pressButton(page, 'Send request');
  await expect(findText(page, 'That is too many guests.')).toBeVisible();
  await fillFields(page, { Guests: '8' });
  await pressButton(page, 'Send request');
  await expect(findText(page, 'Waiting for approval')).toBeVisible();

  const adminPage = await openApp(admin);
  await pressButton(adminPage, '1 booking to approve');
  await expect(findText(adminPage, 'Ana Ruiz · A-3 · 8 guests')).toBeVisible();
  await expect(findText(adminPage, '16:00 to 19:00')).toBeVisible();
  await pressButton(adminPage, 'Approve');
  await expect(findText(page, /^Confirmed$/)).toBeVisible();

  await pressButton(page, 'Cancel booking');
  await pressButton(page, 'Cancel booking');
  await expect(findText(page, /^Cancelled$/)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('checkbox', { name: '17:00–18:00, Free' })).toBeEnabled();
});

test('an administrator declines a request with a reason', async ({ server, openApp }) => {
  const { admin, resident } = await createTestHousehold(server);
  const area = await createTestArea(admin, { needsApproval: true }, DATE);
  await area.createReservation(resident, '18:00', '19:00');
  const adminPage = await openApp(admin, { path: '/reservations/approvals' });
  await pressButton(adminPage, 'Decline');
  await fillFields(adminPage, { Reason: 'Floor repairs' });
  await pressButton(adminPage, 'Decline request');
  await expect(findText(adminPage, 'No requests are waiting')).toBeVisible();

  const page = await openApp(resident, { path: '/reservations' });
  await pressButton(page, 'History', 'radio');
  await pressButton(page, /Clubhouse.*Declined/);
  await expect(findText(page, 'Floor repairs')).toBeVisible();
});

test('an administrator creates an area, and closes a date that has a booking', async ({
  server,
  openApp,
}) => {
  const { admin, resident } = await createTestHousehold(server);
  const area = await createTestArea(admin, {}, DATE);
  const reservation = await area.createReservation(resident, '18:00', '19:00');
  const page = await openApp(admin, { path: '/areas' });
  await pressButton(page, 'New area');
  await fillFields(page, { Name: 'Terrace', Opens: '22:00', Closes: '02:00' });
  await selectOption(page, 'Slot length', /^2 h$/);
  await pressButton(page, 'Save');
  await expect(findText(page, '22:00 to 02:00')).toBeVisible();

  await pressButton(page, /^Clubhouse/);
  await pressButton(page, 'Close dates');
  await fillFields(page, { From: DATE, Reason: 'Painting' });
  await pressButton(page, 'Save');
  await expect(findText(page, 'This affects bookings')).toBeVisible();
  expect((await getReservation(resident, reservation)).status).toBe('confirmed');
  await pressButton(page, 'Save and cancel bookings');
  await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible();
  expect((await getReservation(resident, reservation)).cancellationReason).toBe('area_closed');
});

test('a phone in Tokyo shows 23 slots for Europe/Berlin on the day that skips an hour', async ({
  server,
  openApp,
}) => {
  server.clock.setTime('2027-03-01T12:00:00Z');
  const { admin } = await createTestOrganization(server, { timeZone: 'Europe/Berlin' });
  const area = await createTestArea(admin, { openTime: '00:00', closeTime: '00:00' });
  const page = await openApp(admin, {
    path: `/areas/${area.id}/calendar`,
    timezoneId: 'Asia/Tokyo',
  });
  await selectDate(page, '2027-03-28');
  await expect(page.getByRole('checkbox').nth(1)).toHaveAccessibleName('01:00–03:00, Free');
  await expect(page.getByRole('checkbox')).toHaveCount(23);
});
