import { createTestMember, createTestOrganization } from '../../dev/factories';

export const GATE_POSITION = { lat: 19.432608, lng: -99.133209 };
export const DEPOT_POSITION = { lat: 19.45, lng: -99.133209 };

/** A new organization with two locations, a supervisor, and an employee assigned to "Main gate". */
export async function createAttendanceFixture(server, settings = {}) {
  const organization = await createTestOrganization(server, settings);
  const createLocation = (name, position) =>
    organization.admin.call('createLocation', { body: { name, ...position, radiusM: 100 } });
  const gate = await createLocation('Main gate', GATE_POSITION);
  const depot = await createLocation('Depot', DEPOT_POSITION);
  const supervisor = await createTestMember(organization, 'supervisor', { fullName: 'Sofía Vega' });
  const employee = await createTestMember(organization, 'employee', {
    fullName: 'Elena Peña',
    locationIds: [gate.id],
  });

  return {
    organization,
    gate,
    depot,
    supervisor,
    employee,
    recordAttendance(kind, time, body = GATE_POSITION) {
      if (time) server.clock.setTime(time);
      return employee.call('createAttendance', { body: { kind, ...body } });
    },
    getShift: ({ shiftId }) => supervisor.call('getShift', { params: { id: shiftId } }),
  };
}
