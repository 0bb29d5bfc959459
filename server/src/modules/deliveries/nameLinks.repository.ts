import { foldText } from '@gatefold/contract';
import type { OrganizationScope } from '../../context';
import { insertRows } from '../../database/queries';
import type { Tables } from '../../database/tables';
import { selectUnitLinks } from '../members/memberLinks.repository';
import type { MemberRow } from '../members/members.tables';

export type NameLink = Omit<Tables['deliveryNameLinks'], 'organizationId'>;

function isSameName(first: string | null, second: string | null): boolean {
  return first !== null && second !== null && foldText(first) === foldText(second);
}

export async function listUnitMembersByName(
  scope: OrganizationScope,
  unitId: string,
  name: string,
): Promise<Pick<MemberRow, 'id' | 'status'>[]> {
  const members = await selectUnitLinks(scope)
    .innerJoin('members', 'members.id', 'memberUnits.memberId')
    .select(['members.id', 'fullName', 'status'])
    .where('unitId', '=', unitId)
    .execute();
  return members.filter(member => isSameName(member.fullName, name));
}

export function insertNameLinks(
  { database, organizationId }: OrganizationScope,
  links: readonly NameLink[],
): Promise<void> {
  return insertRows(
    database,
    'deliveryNameLinks',
    links.map(link => ({ ...link, organizationId })),
  );
}

/**
 * Omits a name that is also linked to another approved member, and a provisional link to a name that
 * the member no longer has.
 */
export async function listErasableNameLinks(
  { database, organizationId }: OrganizationScope,
  memberId: string,
): Promise<NameLink[]> {
  const links = await database
    .selectFrom('deliveryNameLinks as links')
    .innerJoin('deliveries', 'deliveries.id', 'links.deliveryId')
    .innerJoin('members', 'members.id', 'links.memberId')
    .selectAll('links')
    .select(['recipientName', 'collectedByName', 'fullName'])
    .where('links.organizationId', '=', organizationId)
    .where('links.memberId', '=', memberId)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('deliveryNameLinks as others')
            .select('others.memberId')
            .where('others.organizationId', '=', organizationId)
            .whereRef('others.deliveryId', '=', 'links.deliveryId')
            .whereRef('others.nameField', '=', 'links.nameField')
            .where('others.memberId', '!=', memberId)
            .where('others.isProvisional', '=', false),
        ),
      ),
    )
    .execute();
  return links.filter(
    link => !link.isProvisional || isSameName(link[link.nameField], link.fullName),
  );
}

export async function deleteNameLinks(
  { database, organizationId }: OrganizationScope,
  memberId: string,
): Promise<void> {
  await database
    .deleteFrom('deliveryNameLinks')
    .where(({ and }) => and({ organizationId, memberId }))
    .execute();
}
