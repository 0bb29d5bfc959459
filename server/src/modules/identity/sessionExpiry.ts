import { DAY_MS, HOUR_MS } from '@gatefold/contract';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

/** `lastActiveAt` is written at most this often, so most requests write nothing. */
const SESSION_TOUCH_INTERVAL_MS = HOUR_MS;

type Session = { lastActiveAt: Date };

export function isSessionExpired(session: Session, now: Date): boolean {
  return now.getTime() - session.lastActiveAt.getTime() > SESSION_IDLE_TIMEOUT_MS;
}

export function isSessionTouchDue(session: Session, now: Date): boolean {
  return now.getTime() - session.lastActiveAt.getTime() > SESSION_TOUCH_INTERVAL_MS;
}
