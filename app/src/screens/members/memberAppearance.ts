import type { Member, MemberStatus, MemberUnit, Organization } from '@gatefold/contract';
import type { Status } from '@components/common';
import type { Localization } from '@i18n/createLocalization';
import type { Translate } from '@i18n/types';
import type { Tone } from '@theme/colors';
import { joinDetails } from '@utils/text';

const STATUS_TONES: Record<MemberStatus, Tone> = {
  invited: 'navy',
  pending: 'gold',
  active: 'green',
  suspended: 'red',
};

export function isInvitationExpired({ inviteExpiresAt }: Member): boolean {
  return inviteExpiresAt !== null && Date.parse(inviteExpiresAt) < Date.now();
}

export function describeMemberStatus(member: Member, t: Translate): Status {
  return isInvitationExpired(member)
    ? { label: t('members.invitation.expiredStatus'), tone: 'red' }
    : { label: t(`home.membershipStatuses.${member.status}`), tone: STATUS_TONES[member.status] };
}

export function getMemberName(
  { fullName, email }: Pick<Member, 'fullName' | 'email'>,
  t: Translate,
): string {
  return fullName ?? email ?? t('members.unnamed');
}

export function getRoleName({ role }: Member, { t, formatRoleName }: Localization): string {
  return role ? formatRoleName(role) : t('members.noRole');
}

/** "Owner · A-3, B-2". Staff with no unit show their locations. */
export function describeAssignment(member: Member, localization: Localization): string {
  return joinDetails(
    getRoleName(member, localization),
    member.units.map(unit => unit.label).join(', ') ||
      member.locations.map(location => location.name).join(', '),
  );
}

/** Nobody owns or rents a company's department. */
export function hasUnitRelations({ type }: Organization): boolean {
  return type !== 'business';
}

export function describeRelation(
  { relation, isOccupant }: Pick<MemberUnit, 'relation' | 'isOccupant'>,
  t: Translate,
): string {
  return joinDetails(
    t(`common.relations.${relation}`),
    !isOccupant && t('members.units.notOccupant'),
  );
}
