import {
  createCsvExportHook,
  createListHook,
  createMutationHook,
  createQueryHook,
} from './api.hooks';

const DIRECTORY_TOPICS = ['lookups', 'organization'] as const;

export const useMembers = createListHook('listMembers');
export const useMemberCounts = createQueryHook('getMemberCounts');
export const useMember = createQueryHook('getMember');
export const useInviteMember = createMutationHook('inviteMember', DIRECTORY_TOPICS);
export const useUpdateMember = createMutationHook('updateMember', DIRECTORY_TOPICS);
export const useRemoveMember = createMutationHook('removeMember', DIRECTORY_TOPICS);
export const useApproveMembers = createMutationHook('approveMembers', DIRECTORY_TOPICS);
export const useRecordUnitSale = createMutationHook('recordUnitSale', DIRECTORY_TOPICS);
export const useRenewInvitation = createMutationHook('renewInvitation');

export const useImportMembers = createMutationHook('importMembers', DIRECTORY_TOPICS);
export const useExportInviteCodes = createCsvExportHook('exportInviteCodes', 'invite-codes.csv');

export const useJoinCode = createQueryHook('getJoinCode');
export const useRotateJoinCode = createMutationHook('rotateJoinCode');
export const useDisableJoinCode = createMutationHook('disableJoinCode');

export const useJoinOrganization = createMutationHook('joinOrganization');
export const useLeaveOrganization = createMutationHook('leaveOrganization');

export const useDeletionRequests = createListHook('listDeletionRequests');
export const useCompleteDeletion = createMutationHook('completeDeletion', DIRECTORY_TOPICS);
