import type { MemberStatus, UnitRelation } from '@gatefold/contract';
import type { GeneratedAlways, Selectable } from 'kysely';
import type { Identifiers } from '../../utils/createRedactor';

export type MembersTables = {
  /** A row outlives its membership, because records refer to it. */
  members: {
    id: string;
    organizationId: string;
    /** Null while invited and after removal. */
    userId: string | null;
    /** The user of a removed member, until their data is erased. */
    formerUserId: string | null;
    roleId: string | null;
    /** The API never lists a `removed` member. */
    status: MemberStatus | 'removed';
    /** Name, e-mail address and phone are copies of the user's, and null once erased. */
    fullName: string | null;
    email: string | null;
    phone: string | null;
    inviteCode: string | null;
    inviteExpiresAt: Date | null;
    inviterMemberId: string | null;
    /** Hash of the identity in the imported table. It still matches after joining replaces the copies. */
    importKey: string | null;
    /** The client-made id of the request to join, which makes that request safe to repeat. */
    joinRequestId: string | null;
    joinNote: string | null;
    /** `fullName`, else `email`, else empty. */
    sortName: GeneratedAlways<string>;
    createdAt: Date;
  };
  /** What an approved member's copies held before each change, until their data is erased. */
  formerIdentifiers: Identifiers & {
    id: string;
    organizationId: string;
    memberId: string;
    replacedAt: Date;
  };
  memberSettings: { organizationId: string; joinCode: string | null };
  /** Current links only: a move-out deletes the row. */
  memberUnits: {
    organizationId: string;
    memberId: string;
    unitId: string;
    relation: UnitRelation;
    isOccupant: boolean;
    startDate: string;
  };
  memberLocations: { organizationId: string; memberId: string; locationId: string };
};

export type MemberRow = Selectable<MembersTables['members']>;
export type CurrentMemberRow = MemberRow & { status: MemberStatus };
