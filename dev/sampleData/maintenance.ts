import { HOUR_MS, type RouteInput, type TicketTargetStatus } from '@gatefold/contract';
import type { MemberCaller } from '../factories';
import { uploadTestPhoto, type IllustrationName } from '../photos';
import type { SampleContext } from './sampleContext';

type SampleStep = {
  ageHours: number;
  author: MemberCaller;
  illustrations?: IllustrationName[];
};

type SampleUpdate = SampleStep & {
  comment?: string;
  status?: TicketTargetStatus;
  assignment?: RouteInput<'assignMaintenanceTicket'>['body'];
};

type SampleTicket = SampleStep &
  RouteInput<'createMaintenanceTicket'>['body'] & { updates?: SampleUpdate[] };

async function listSampleTickets({
  members,
  unitIds,
  business,
  businessStaff,
  facility,
  facilityStaff,
}: SampleContext): Promise<SampleTicket[]> {
  const { admin, owner, resident, guard, employee, vendor } = members;
  const vendorPages = await Promise.all(
    [admin, facility.admin].map(caller => caller.call('listVendors')),
  );
  const vendors = vendorPages.flatMap(page => page.items);
  const { items: locations } = await admin.call('listLocationOptions');
  const findVendorId = (service: string): string | undefined =>
    vendors.find(({ serviceType }) => serviceType === service)?.id;
  const findLocationId = (locationName: string): string | undefined =>
    locations.find(({ name }) => name === locationName)?.id;
  const toEmployee = { assigneeMemberId: employee.memberId };
  const toPlumber = { vendorId: findVendorId('Plumbing') };

  return [
    {
      ageHours: 220.4,
      author: owner,
      category: 'electrical',
      locationId: findLocationId('Tower A'),
      illustrations: ['darkLamp'],
      description: 'The light on the second-floor stairs is out.',
      updates: [
        { ageHours: 218.1, author: admin, assignment: toEmployee },
        {
          ageHours: 197.6,
          author: employee,
          status: 'done',
          comment: 'Replaced the bulb and the socket.',
          illustrations: ['litLamp'],
        },
      ],
    },
    {
      ageHours: 76.2,
      author: resident,
      category: 'elevator',
      priority: 'high',
      locationId: findLocationId('Tower B'),
      description: 'The elevator stops a few centimeters below the third floor.',
      updates: [
        {
          ageHours: 74.9,
          author: admin,
          assignment: { vendorId: findVendorId('Elevators') },
          comment: 'They come as soon as the part arrives.',
        },
      ],
    },
    {
      ageHours: 49.3,
      author: guard,
      category: 'doors',
      locationId: findLocationId('Main gate'),
      description: 'The pedestrian gate does not latch by itself.',
      updates: [{ ageHours: 46.5, author: admin, assignment: toEmployee }],
    },
    {
      ageHours: 26.7,
      author: owner,
      category: 'plumbing',
      priority: 'urgent',
      unitId: unitIds['A-3'],
      illustrations: ['leak', 'stain'],
      description: 'The pipe under the kitchen sink leaks, and the wall behind it is damp.',
      updates: [
        { ageHours: 26.2, author: admin, assignment: toPlumber },
        {
          ageHours: 24.8,
          author: owner,
          comment: 'I closed the valve. Someone is at home all day.',
        },
        {
          ageHours: 1.4,
          author: vendor,
          status: 'in_progress',
          comment: 'The trap is cracked. Replacing it now.',
        },
      ],
    },
    {
      ageHours: 5.6,
      author: resident,
      category: 'structure',
      unitId: unitIds['B-2'],
      illustrations: ['stain'],
      description: 'A damp stain appeared in the bedroom after the rain.',
    },
    {
      ageHours: 2.3,
      author: guard,
      category: 'garden',
      priority: 'low',
      locationId: findLocationId('Clubhouse'),
      description: 'A branch hangs over the path to the pool.',
    },
    {
      ageHours: 7.2,
      author: businessStaff.salesperson,
      category: 'climate',
      description: 'The air conditioning drips in the large meeting room.',
    },
    {
      ageHours: 121.5,
      author: businessStaff.designer,
      category: 'electrical',
      description: 'The sockets next to the plotter have no power.',
      updates: [
        {
          ageHours: 118,
          author: business.admin,
          status: 'done',
          comment: 'A breaker had tripped.',
        },
      ],
    },
    {
      ageHours: 29.4,
      author: facilityStaff.guard,
      category: 'climate',
      priority: 'urgent',
      description: 'The cold store reads 9 °C, and the second compressor is silent.',
      updates: [
        {
          ageHours: 29,
          author: facility.admin,
          assignment: { vendorId: findVendorId('Cold rooms') },
        },
      ],
    },
    {
      ageHours: 3.8,
      author: facilityStaff.operator,
      category: 'doors',
      priority: 'high',
      description: 'The roller door of dock 2 stops halfway.',
    },
  ];
}

export async function seedMaintenance(context: SampleContext): Promise<void> {
  /** Sets the clock, and resolves to the ids of the step's photos. */
  function prepareStep({ ageHours, author, illustrations = [] }: SampleStep): Promise<string[]> {
    context.rewindToDaytime(ageHours * HOUR_MS);
    return Promise.all(illustrations.map(name => uploadTestPhoto(author, name)));
  }

  for (const ticket of await listSampleTickets(context)) {
    const { author: reporter, updates = [], ...details } = ticket;
    const { id } = await reporter.call('createMaintenanceTicket', {
      body: { ...details, photoIds: await prepareStep(ticket) },
    });
    const params = { id };
    for (const update of updates) {
      const { author, assignment, status, comment } = update;
      const note = { comment, photoIds: await prepareStep(update) };
      if (assignment)
        await author.call('assignMaintenanceTicket', { params, body: { ...assignment, comment } });
      else if (status)
        await author.call('updateMaintenanceTicket', { params, body: { ...note, status } });
      else await author.call('createTicketComment', { params, body: note });
    }
  }
}
