import { MINUTE_MS, type MessageSide } from '@gatefold/contract';
import type { MemberCaller } from '../factories';
import type { SampleContext } from './sampleContext';

type SampleMessage = [ageMinutes: number, side: MessageSide, body: string];

export async function seedMessages({
  members,
  neighbors,
  rewindToDaytime,
}: SampleContext): Promise<void> {
  async function seedThread(
    member: MemberCaller,
    subject: string,
    messages: SampleMessage[],
  ): Promise<string> {
    let id = '';
    for (const [ageMinutes, side, body] of messages) {
      rewindToDaytime(ageMinutes * MINUTE_MS);
      const author = side === 'member' ? member : members.admin;
      const thread = { subject, body, memberId: member.memberId };
      if (id) await author.call('createMessage', { params: { id }, body: { body } });
      else ({ id } = await author.call('createMessageThread', { body: thread }));
    }
    return id;
  }

  const id = await seedThread(members.owner, 'Gas meter reading', [
    [
      14_500,
      'administration',
      'Hello Ana. We could not reach the meter of A-3. Could you read it?',
    ],
    [14_380, 'member', 'It shows 1,284.'],
  ]);
  await members.admin.call('markMessagesRead', { params: { id }, body: { sequence: 2 } });

  await seedThread(members.owner, 'Second parking space', [
    [1620, 'member', 'Hello! Is there a parking space for rent? We are getting a second car.'],
    [1540, 'administration', 'Hello Ana. Number 14, next to Tower A, is free from next month.'],
    [1528, 'member', 'Perfect. Is it covered?'],
    [1527, 'member', 'And how much is it?'],
    [95, 'administration', 'Yes, it is covered. It costs 600 a month. Shall I hold it for you?'],
  ]);
  await seedThread(members.resident, 'Moving a sofa', [
    [48, 'member', 'A sofa arrives on Friday morning. Can we use the service elevator?'],
    [46, 'member', 'It should take half an hour at most.'],
  ]);
  for (const neighbor of neighbors.slice(3, 4)) {
    await seedThread(neighbor, 'Letter of residence', [
      [4400, 'member', 'My bank asks for a letter that confirms my address.'],
      [4210, 'administration', 'It is signed and waiting for you at the office.'],
    ]);
  }
}
