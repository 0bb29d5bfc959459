import { HOUR_MS, type RouteInput } from '@gatefold/contract';
import type { MemberCaller } from '../factories';
import { uploadTestPhoto } from '../photos';
import type { SampleContext } from './sampleContext';

type SampleIncident = RouteInput<'createIncident'>['body'] & {
  ageHours: number;
  reporter: MemberCaller;
  locationName?: string;
  comment?: string;
  resolution?: string;
};

const RESPONSE_DELAY_HOURS = 0.6;

export async function seedIncidents({
  members,
  facilityStaff,
  rewindClock,
}: SampleContext): Promise<void> {
  const { owner, resident, guard, supervisor } = members;
  const { items: locations } = await guard.call('listLocationOptions');
  const incidents: SampleIncident[] = [
    {
      ageHours: 170.5,
      reporter: owner,
      category: 'noise',
      severity: 'low',
      locationName: 'Clubhouse',
      description: 'Loud music on the terrace, well past the end of the booking.',
      resolution: 'Spoke with the host, who turned the music off.',
    },
    {
      ageHours: 99.2,
      reporter: guard,
      category: 'accident',
      locationName: 'Main gate',
      description: 'A delivery van hit the barrier arm while reversing. Nobody was hurt.',
      resolution: "The carrier's insurer pays for a new arm. Claim 48213.",
    },
    {
      ageHours: 28.4,
      reporter: resident,
      category: 'parking',
      severity: 'low',
      locationName: 'Tower B',
      description: 'A grey pickup has blocked the wheelchair ramp since the morning.',
    },
    {
      ageHours: 9.3,
      reporter: guard,
      category: 'damage',
      severity: 'high',
      locationName: 'Tower B',
      description: 'Two bars of the back fence are bent apart, wide enough for a person.',
      photoIds: [await uploadTestPhoto(guard, 'fence')],
      comment: 'Pass by every hour until it is welded. I am checking the camera.',
    },
    {
      ageHours: 1.8,
      reporter: owner,
      category: 'suspicious_activity',
      locationName: 'Tower A',
      description: 'Someone in a red jacket is trying car doors in the visitor parking.',
      comment: 'Thank you. A guard is checking the area.',
    },
    {
      ageHours: 6.1,
      reporter: facilityStaff.guard,
      category: 'theft',
      severity: 'high',
      description: 'A trailer arrived at dock 1 with a broken seal. Two boxes are missing.',
    },
    {
      ageHours: 31.7,
      reporter: facilityStaff.operator,
      category: 'accident',
      description:
        'A forklift clipped the rack in aisle 4. Nobody was hurt, and the aisle is taped off.',
    },
  ];

  for (const { ageHours, reporter, locationName, comment, resolution, ...details } of incidents) {
    rewindClock(ageHours * HOUR_MS);
    const locationId = locations.find(({ name }) => name === locationName)?.id;
    const { id } = await reporter.call('createIncident', { body: { ...details, locationId } });

    rewindClock((ageHours - RESPONSE_DELAY_HOURS) * HOUR_MS);
    if (comment)
      await supervisor.call('createIncidentComment', { params: { id }, body: { comment } });
    if (resolution)
      await supervisor.call('updateIncident', {
        params: { id },
        body: { status: 'closed', comment: resolution },
      });
  }
}
