export function createTestTicket(reporter, overrides = {}) {
  return reporter.call('createMaintenanceTicket', {
    body: { category: 'plumbing', description: 'The sink leaks', ...overrides },
  });
}

export function createTestVendor(admin, overrides = {}) {
  return admin.call('createVendor', {
    body: { name: 'Herrera Plumbing', serviceType: 'Plumbing', ...overrides },
  });
}

export function sendAssignment(caller, { id }, body) {
  return caller.send('assignMaintenanceTicket', { params: { id }, body });
}

export function sendTicketStatus(caller, { id }, status, note = {}) {
  return caller.send('updateMaintenanceTicket', { params: { id }, body: { status, ...note } });
}

export async function listTicketIds(caller, query = {}) {
  return (await caller.call('listMaintenanceTickets', { query })).items.map(ticket => ticket.id);
}
