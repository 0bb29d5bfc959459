import { expect, onTestFinished, test, vi } from 'vitest';
import { setUpTestServer } from '../support/api';
import { createAttendanceFixture } from '../support/attendance';
import { createRoundsFixture, runJobsAtLocalTime } from '../support/rounds';

const server = setUpTestServer();

/** Stores a number in a JSON array column until the test ends. Resolves to a spy on the error log. */
async function corruptArrayColumn(table, column, id) {
  const setValue = value =>
    server.database.updateTable(table).set(column, value).where('id', '=', id).execute();
  const logError = vi.spyOn(server.context.logger, 'error').mockReturnValue();
  await setValue('1');
  onTestFinished(async () => {
    await setValue('[]');
    logError.mockRestore();
  });
  return logError;
}

test('a round schedule that fails does not block other organizations', async () => {
  const { id } = await (await createRoundsFixture(server)).createSchedule();
  const { createSchedule, listRuns } = await createRoundsFixture(server);
  await createSchedule();
  const logError = await corruptArrayColumn('roundSchedules', 'startTimes', id);

  await runJobsAtLocalTime(server, '14:01');

  expect(await listRuns()).toMatchObject([{ status: 'missed' }]);
  expect(logError).toHaveBeenCalled();
});

test('an expired shift that fails does not block other organizations', async () => {
  const { shiftId } = await (await createAttendanceFixture(server)).recordAttendance('in');
  const { recordAttendance, getShift } = await createAttendanceFixture(server);
  const record = await recordAttendance('in');
  const logError = await corruptArrayColumn('shifts', 'flags', shiftId);

  await runJobsAtLocalTime(server, '15:00', '02');

  expect((await getShift(record)).status).toBe('unfinished');
  expect(logError).toHaveBeenCalled();
});
