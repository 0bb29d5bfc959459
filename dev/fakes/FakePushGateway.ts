import type { Notification, PushGateway, PushSender } from '@gatefold/contract';

/** Records every send. With a `delegate`, pushes also reach real devices. */
export class FakePushGateway implements PushGateway {
  readonly registeredTokens: string[] = [];
  readonly sentPushes: { userIds: readonly string[]; payload: Notification }[] = [];
  isFailing = false;
  private readonly handlers = new Set<(payload: Notification) => void>();

  constructor(private readonly delegate?: PushSender) {}

  register(token: string): void {
    this.registeredTokens.push(token);
  }

  async send(userIds: readonly string[], payload: Notification): Promise<void> {
    if (this.isFailing) throw new Error('FakePushGateway.isFailing is true');
    this.sentPushes.push({ userIds, payload });
    for (const handler of this.handlers) handler(payload);
    await this.delegate?.send(userIds, payload);
  }

  onReceive(handler: (payload: Notification) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  /** The payloads sent to `userId` whose type starts with `typePrefix`. */
  listPushes(userId: string, typePrefix = ''): Notification[] {
    return this.sentPushes
      .filter(
        ({ userIds, payload }) => userIds.includes(userId) && payload.type.startsWith(typePrefix),
      )
      .map(push => push.payload);
  }
}
