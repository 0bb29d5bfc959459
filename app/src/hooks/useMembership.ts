import {
  hasAnyPermission,
  type MemberAccess,
  type Membership,
  type Permission,
  type Profile,
} from '@gatefold/contract';
import { createContext, useContext } from 'react';
import { joinDetails } from '@utils/text';

type Account = Profile & { activeMembership: Membership | undefined };

/** A context, so that a screen keeps its last values until it unmounts at sign-out. */
export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount requires a signed-in user');
  return account;
}

export function useMembership(): Membership {
  const { activeMembership } = useAccount();
  if (!activeMembership) throw new Error('useMembership requires an active membership');
  return activeMembership;
}

export function getMemberAccess(membership: Membership | undefined): MemberAccess {
  return {
    permissions: membership?.role?.permissions ?? {},
    modules: membership?.organization.modules ?? [],
  };
}

/** Whether the member holds any of `permissions`, with its module enabled. */
export function usePermission(...permissions: [Permission, ...Permission[]]): boolean {
  return hasAnyPermission(getMemberAccess(useAccount().activeMembership), permissions);
}

/** "Los Encinos · A-3" */
export function describeMembership({ organization, units }: Membership): string {
  return joinDetails(organization.name, units[0]?.label);
}
