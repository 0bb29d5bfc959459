import type { Permission } from '@gatefold/contract';

export const getUserRoom = (userId: string): string => `user:${userId}`;

export const getMemberRoom = (memberId: string): string => `member:${memberId}`;

export const isMemberRoom = (room: string): boolean => room.startsWith('member:');

export const getOrganizationRoom = (organizationId: string): string =>
  `organization:${organizationId}`;

export const getPermissionRoom = (organizationId: string, permission: Permission): string =>
  `permission:${organizationId}:${permission}`;

export const isPermissionRoom = (room: string, permission: Permission): boolean =>
  room.endsWith(`:${permission}`);
