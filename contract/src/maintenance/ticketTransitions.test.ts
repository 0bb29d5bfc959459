import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TICKET_STATUSES } from './maintenance.schemas';
import { listTicketTransitions } from './ticketTransitions';

const READER = { isManager: false, isAssignee: false, isReporter: false };

test("an actor's transitions change the status and are a subset of a manager's", () => {
  const actors = fc.record({
    isManager: fc.boolean(),
    isAssignee: fc.boolean(),
    isReporter: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.constantFrom(...TICKET_STATUSES), actors, (status, actor) => {
      const transitions = listTicketTransitions(status, actor);
      expect(transitions).not.toContain(status);
      expect(listTicketTransitions(status, { ...READER, isManager: true })).toEqual(
        expect.arrayContaining(transitions),
      );
      expect(listTicketTransitions(status, READER)).toEqual([]);
    }),
    { seed: 6 },
  );
});

test.each([
  ['isReporter', 'assigned', ['cancelled']],
  ['isReporter', 'in_progress', []],
  ['isReporter', 'done', ['open']],
  ['isReporter', 'cancelled', []],
  ['isAssignee', 'assigned', ['in_progress', 'done']],
  ['isAssignee', 'done', []],
  ['isManager', 'in_progress', ['done', 'cancelled']],
] as const)('%s moves a ticket from %s to %j', (actorKey, status, expectedStatuses) => {
  expect(listTicketTransitions(status, { ...READER, [actorKey]: true })).toEqual(expectedStatuses);
});
