import { readFile } from 'node:fs/promises';
import { HOUR_MS, MINUTE_MS } from '@gatefold/contract';
import { addDays, formatLocalDateTime, getLocalDate } from '@gatefold/server/utils/calendar';
import { createAttendanceFixture, DEPOT_POSITION } from '../support/attendance';
import {
  callSimulator,
  expect,
  fillFields,
  findText,
  pressButton,
  selectOption,
  test,
} from '../support/e2e';

const TIME_ZONE = 'America/Mexico_City';
const ALL_DATES = { from: '2000-01-01', to: '2100-01-01' };

async function createOpenShiftFixture(server, shiftAgeMs) {
  const fixture = await createAttendanceFixture(server);
  const record = await fixture.recordAttendance('in', server.clock.getInstant(-shiftAgeMs));
  server.clock.advanceTime(shiftAgeMs);
  return { ...fixture, record };
}

test('a double tap checks an employee in once', async ({ server, openApp }) => {
  const { employee, supervisor } = await createAttendanceFixture(server);
  const supervisorPage = await openApp(supervisor, { path: '/check-in/on-duty' });
  const page = await openApp(employee, { path: '/check-in' });
  await page.getByRole('button', { name: 'Check in', exact: true }).dblclick({ delay: 80 });

  await expect(findText(supervisorPage, 'Elena Peña')).toBeVisible();
  expect((await employee.call('listShifts', { query: ALL_DATES })).items).toMatchObject([
    { status: 'open', flags: [] },
  ]);
});

test('a check-out outside the radius is saved and marked for review', async ({
  server,
  openApp,
}) => {
  const { employee } = await createOpenShiftFixture(server, 760 * MINUTE_MS);
  const page = await openApp(employee, { path: '/check-in' });
  await expect(findText(page, 'On duty')).toBeVisible();
  await callSimulator(page, 'setPosition', DEPOT_POSITION);
  await pressButton(page, 'Check out');

  await expect(findText(page, 'Saved and marked for review: Outside the area')).toBeVisible();
  await expect(page.getByRole('button', { name: /12 h 40 min.*To review/ })).toBeVisible();
});

test('an employee reports a forgotten check-out and the supervisor corrects it', async ({
  server,
  openApp,
}) => {
  const { employee, supervisor, record } = await createOpenShiftFixture(server, 20 * HOUR_MS);
  const employeePage = await openApp(employee, { path: '/check-in' });
  await pressButton(employeePage, 'I forgot to check out');
  await pressButton(employeePage, 'I forgot to check out');
  await expect(findText(employeePage, 'No check-out')).toBeVisible();

  const page = await openApp(supervisor, { path: `/check-in/shifts/${record.shiftId}` });
  const endedAt = new Date(Date.parse(record.at) + 8 * HOUR_MS);
  const [date, time] = formatLocalDateTime(endedAt, TIME_ZONE).slice(0, 16).split(' ');
  await pressButton(page, 'Correct or approve');
  await fillFields(page, { 'End: Date': date, 'End: Time': time, Reason: 'Confirmed by phone' });
  await pressButton(page, 'Save');
  await expect(findText(page, 'Corrected by Sofía Vega')).toBeVisible();
  await expect(findText(employeePage, '8 h')).toBeVisible();
});

test('a supervisor adds a shift and exports the timesheet', async ({ server, openApp }) => {
  const { supervisor } = await createAttendanceFixture(server);
  const page = await openApp(supervisor, { path: '/check-in' });
  const date = addDays(`${getLocalDate(new Date(), TIME_ZONE).slice(0, 7)}-01`, -10);
  await pressButton(page, /Timesheet/);
  await pressButton(page, 'Add shift');
  await selectOption(page, 'Employee', 'Elena Peña');
  await selectOption(page, 'Building', 'Depot');
  await fillFields(page, { 'Start: Date': date, 'End: Date': date, Reason: 'No phone that day' });
  await pressButton(page, 'Save');
  await expect(findText(page, 'Added by Sofía Vega')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Previous month');
  await expect(findText(page, '8 h · 1 shift')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export CSV'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(`${date},Elena Peña,Depot`);
});
