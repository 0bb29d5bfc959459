import type { Language } from '@gatefold/contract';

export type IdentityTables = {
  users: {
    id: string;
    email: string;
    passwordHash: string;
    fullName: string;
    phone: string | null;
    language: Language;
    deletionRequestedAt: Date | null;
    createdAt: Date;
  };
  sessions: {
    id: string;
    userId: string;
    tokenHash: string;
    deviceName: string | null;
    createdAt: Date;
    lastActiveAt: Date;
    revokedAt: Date | null;
  };
  passwordResetCodes: { userId: string; codeHash: string; attemptCount: number; expiresAt: Date };
};
