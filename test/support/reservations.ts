export function buildAreaBody(overrides = {}) {
  return {
    name: 'Clubhouse',
    capacity: 10,
    slotMinutes: 60,
    openTime: '09:00',
    closeTime: '22:00',
    needsApproval: false,
    maxActivePerUnit: 5,
    ...overrides,
  };
}

/** Times are `HH:mm` in UTC−6. */
export async function createTestArea(admin, overrides = {}, defaultDate = '2027-03-05') {
  const { id } = await admin.call('createArea', { body: buildAreaBody(overrides) });
  const buildBody = (startTime, endTime, { date = defaultDate, ...fields } = {}) => ({
    areaId: id,
    start: new Date(`${date}T${startTime}:00-06:00`).toISOString(),
    end: new Date(`${date}T${endTime}:00-06:00`).toISOString(),
    guests: 2,
    ...fields,
  });

  return {
    id,
    params: { id },
    sendReservation: (caller, ...args) =>
      caller.send('createReservation', { body: buildBody(...args) }),
    createReservation: (caller, ...args) =>
      caller.call('createReservation', { body: buildBody(...args) }),
    listSlots: async (caller, date = defaultDate) =>
      (await caller.call('listAreaSlots', { params: { id }, query: { date } })).items,
  };
}

export function getReservation(caller, { id }) {
  return caller.call('getReservation', { params: { id } });
}

export function sendStatusChange(caller, { id }, status, note) {
  return caller.send('updateReservation', { params: { id }, body: { status, note } });
}

/** The notification types that were pushed to `caller` about `record`. */
export async function listPushedTypes(server, caller, record) {
  await server.runDueJobs();
  return server.pushGateway
    .listPushes(caller.user.id)
    .filter(push => push.recordId === record.id)
    .map(push => push.type);
}
