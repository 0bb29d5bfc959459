import type { MemberStatus } from '@gatefold/contract';

export type MembersParams = {
  Members: { status?: MemberStatus; roleId?: string } | undefined;
  MemberDetail: { memberId: string };
  /** `unitId` preselects a unit. */
  InviteMember: { unitId?: string } | undefined;
  MemberEdit: { memberId: string };
  MemberApprovals: undefined;
  MemberImport: undefined;
  InviteCodes: undefined;
  JoinCode: undefined;
  DeletionRequests: undefined;
  JoinOrganization: { code?: string } | undefined;
};
