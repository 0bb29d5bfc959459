import { randomBytes } from 'node:crypto';
import {
  addMilliseconds,
  DAY_MS,
  generateCode,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
} from '@gatefold/contract';
import type { ServerContext } from '../../context';

export function generateInviteCode(): string {
  return generateCode(INVITE_CODE_LENGTH, randomBytes);
}

export function generateInvitation(now: Date): { inviteCode: string; inviteExpiresAt: Date } {
  return {
    inviteCode: generateInviteCode(),
    inviteExpiresAt: addMilliseconds(now, INVITE_LIFETIME_DAYS * DAY_MS),
  };
}

export function buildJoinUrl({ publicUrl }: ServerContext, code: string): string {
  return `${publicUrl}/join?code=${code}`;
}
