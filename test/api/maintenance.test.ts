import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { uploadTestPhoto } from '../../dev/photos';
import {
  createTestMember,
  createTestOrganization,
  expectError,
  expectFieldError,
  runConcurrently,
  setUpTestServer,
  suspendMember,
} from '../support/api';
import { eraseMember } from '../support/erasure';
import { createTestHousehold } from '../support/household';
import {
  createTestTicket,
  listTicketIds,
  sendAssignment,
  sendTicketStatus,
} from '../support/maintenance';
import { listPhotoStatuses } from '../support/photos';

const server = setUpTestServer();
let organization, admin, resident, neighbor, employee, unitId;

beforeEach(async () => {
  ({ organization, admin, resident, neighbor, unitId } = await createTestHousehold(server));
  employee = await createTestMember(organization, 'employee', { fullName: 'Miguel Torres' });
});

const getTicket = (caller, { id }) => caller.call('getMaintenanceTicket', { params: { id } });

const sendComment = (caller, { id }, body) =>
  caller.send('createTicketComment', { params: { id }, body });

async function createAssignedTicket(overrides) {
  const ticket = await createTestTicket(resident, overrides);
  return (await sendAssignment(admin, ticket, { assigneeMemberId: employee.memberId })).body;
}

async function listPushEvents({ user }) {
  await server.runDueJobs();
  return server.pushGateway
    .listPushes(user.id, 'maintenance.')
    .map(push => push.type.split('.')[1])
    .sort();
}

test('the assignee of a ticket sees both of its photos, and a neighbor gets 404', async () => {
  const photoIds = [await uploadTestPhoto(resident), await uploadTestPhoto(resident)];
  const ticket = await createTestTicket(resident, { unitId, photoIds });
  expect(ticket).toMatchObject({ status: 'open', priority: 'normal', unitLabel: 'A-3' });
  expect(await listPhotoStatuses(employee, photoIds)).toEqual([404, 404]);

  await sendAssignment(admin, ticket, { assigneeMemberId: employee.memberId });
  expect(await getTicket(employee, ticket)).toMatchObject({ status: 'assigned', photoIds });
  expect(await listPhotoStatuses(employee, photoIds)).toEqual([200, 200]);

  for (const caller of [neighbor, (await createTestOrganization(server)).admin]) {
    expect(await listPhotoStatuses(caller, photoIds)).toEqual([404, 404]);
    expect(await listTicketIds(caller)).toEqual([]);
    expectError(
      await caller.send('getMaintenanceTicket', { params: { id: ticket.id } }),
      404,
      'not_found',
    );
    expectError(await sendTicketStatus(caller, ticket, 'cancelled'), 404, 'not_found');
    expectError(await sendComment(caller, ticket, { comment: 'Hello' }), 404, 'not_found');
  }
});

test('the timeline holds each step with its comment and completion photos', async () => {
  const ticket = await createAssignedTicket();
  await sendComment(resident, ticket, { comment: 'Come after four' });
  await sendTicketStatus(employee, ticket, 'in_progress');
  const note = { comment: 'New trap', photoIds: [await uploadTestPhoto(employee)] };
  await sendTicketStatus(employee, ticket, 'done', note);

  expect((await getTicket(resident, ticket)).timeline).toMatchObject([
    { status: 'assigned', assigneeName: 'Miguel Torres' },
    { status: null, authorName: 'Ana Ruiz', comment: 'Come after four' },
    { status: 'in_progress' },
    { status: 'done', ...note },
  ]);
  expect(await listPhotoStatuses(resident, note.photoIds)).toEqual([200]);
  expect(await listPushEvents(resident)).toEqual(['accepted', 'completed', 'started']);
  expect(await listPushEvents(employee)).toEqual(['assigned', 'commented']);
  expect(await listPushEvents(admin)).toEqual(['commented', 'completed', 'reported', 'started']);
  expect(await listPushEvents(neighbor)).toEqual([]);
});

test('a repeated assignment, comment or status change adds one entry', async () => {
  const ticket = await createTestTicket(resident);
  const comment = { id: randomUUID(), comment: 'Thanks' };
  const responses = [
    ...(await runConcurrently(3, () =>
      sendAssignment(admin, ticket, { assigneeMemberId: employee.memberId, comment: 'Today' }),
    )),
    ...(await runConcurrently(3, () => sendComment(resident, ticket, comment))),
    ...(await runConcurrently(3, () => sendTicketStatus(employee, ticket, 'done'))),
  ];
  expect(responses.filter(response => response.status >= 300)).toEqual([]);
  expect((await getTicket(admin, ticket)).timeline).toHaveLength(3);
  expect(await listPushEvents(employee)).toEqual(['assigned', 'commented']);
});

test('the reporter cannot complete a ticket, and can reopen a completed one', async () => {
  const ticket = await createAssignedTicket();
  expectError(await sendTicketStatus(resident, ticket, 'done'), 403, 'permission_denied');
  await sendTicketStatus(employee, ticket, 'done');
  expectError(await sendTicketStatus(admin, ticket, 'cancelled'), 409, 'ticket_status_conflict');
  expectError(
    await sendAssignment(admin, ticket, { assigneeMemberId: admin.memberId }),
    409,
    'ticket_status_conflict',
  );

  expect((await sendTicketStatus(resident, ticket, 'open')).body).toMatchObject({
    status: 'open',
    assigneeMemberId: null,
    allowedStatuses: ['cancelled'],
  });
});

test('of a concurrent completion and cancellation, one succeeds', async () => {
  const ticket = await createAssignedTicket();
  const responses = await Promise.all([
    sendTicketStatus(employee, ticket, 'done'),
    sendTicketStatus(resident, ticket, 'cancelled'),
  ]);
  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});

test('changing the priority keeps the status', async () => {
  const ticket = await createAssignedTicket();
  await sendTicketStatus(employee, ticket, 'in_progress');
  const { body } = await sendAssignment(admin, ticket, {
    assigneeMemberId: employee.memberId,
    priority: 'urgent',
  });
  expect(body).toMatchObject({ status: 'in_progress', priority: 'urgent' });
});

test('filters and Home counts separate assigned, reported and finished tickets', async () => {
  const assignedTicket = await createAssignedTicket({ unitId });
  await sendTicketStatus(employee, await createAssignedTicket(), 'done');
  const reportedTicket = await createTestTicket(employee, { description: 'Loose handrail' });

  expect(await listTicketIds(employee)).toHaveLength(3);
  expect(await listTicketIds(employee, { assignedToMe: true, status: 'active' })).toEqual([
    assignedTicket.id,
  ]);
  expect(await listTicketIds(admin, { search: 'a3' })).toEqual([assignedTicket.id]);
  expect(await listTicketIds(admin, { search: 'handrail' })).toEqual([reportedTicket.id]);
  expect((await employee.call('getHomeSummary')).maintenance).toEqual({
    assignedCount: 1,
    unassignedCount: null,
  });
  expect((await admin.call('getHomeSummary')).maintenance).toEqual({
    assignedCount: 0,
    unassignedCount: 1,
  });
});

test("returns 404 for a neighbor's unit or an unknown location", async () => {
  for (const reference of [{ unitId }, { locationId: randomUUID() }]) {
    await expect(createTestTicket(neighbor, reference)).rejects.toThrow('status 404');
  }
});

test('returns 422 for an empty comment and for a missing or ineligible assignee', async () => {
  const ticket = await createTestTicket(resident);
  expectFieldError(await sendComment(resident, ticket, { comment: ' ' }), 'comment', 'required');
  expectFieldError(
    await sendAssignment(admin, ticket, {}),
    'assigneeMemberId',
    'assignee_required',
  );

  const reader = await createTestMember(organization, { permissions: { maintenance: 'read' } });
  const { admin: foreignAdmin } = await createTestOrganization(server);
  const assignMember = ({ memberId }) =>
    sendAssignment(admin, ticket, { assigneeMemberId: memberId });
  expectError(await assignMember(reader), 422, 'assignee_ineligible');
  expectError(await assignMember(foreignAdmin), 404, 'not_found');
});

test('suspending the assignee returns the ticket to the unassigned queue', async () => {
  const ticket = await createAssignedTicket();
  await suspendMember(admin, employee);
  expect(await getTicket(admin, ticket)).toMatchObject({
    status: 'open',
    assigneeMemberId: null,
    timeline: [{ status: 'assigned' }, { status: 'open', authorMemberId: null }],
  });
});

test("erasure keeps the ticket without the reporter's name, comments and photos", async () => {
  const photoIds = [await uploadTestPhoto(resident)];
  const ticket = await createAssignedTicket({
    photoIds,
    description: `Leak. Write to ${resident.user.email}`,
  });
  await sendComment(resident, ticket, { comment: 'My key is under the mat' });
  await sendTicketStatus(employee, ticket, 'done', { comment: 'Ana Ruiz let me in' });
  await eraseMember(organization, resident);

  expect(await getTicket(admin, ticket)).toMatchObject({
    reporterName: null,
    description: 'Leak. Write to …',
    photoIds: [],
    timeline: [{ status: 'assigned' }, { status: 'done', comment: '… let me in' }],
  });
});
