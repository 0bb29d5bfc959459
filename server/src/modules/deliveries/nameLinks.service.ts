import type { OrganizationContext } from '../../context';
import { wasMemberAdmitted } from '../audit/memberHistory.repository';
import { deleteEntryPhotos } from '../photos/photos.service';
import { updateDeliveries } from './deliveries.repository';
import {
  deleteNameLinks,
  insertNameLinks,
  listErasableNameLinks,
  listUnitMembersByName,
  type NameLink,
} from './nameLinks.repository';

/**
 * Records which members of the unit have `name` now. Erasure follows these links, because a member
 * can change their name and their unit later.
 */
export async function linkDeliveryName(
  context: OrganizationContext,
  unitId: string,
  deliveries: readonly { id: string }[],
  nameField: NameLink['nameField'],
  name: string | null | undefined,
): Promise<void> {
  if (!name) return;
  const members = await listUnitMembersByName(context, unitId, name);
  await insertNameLinks(
    context,
    members.flatMap(({ id: memberId, status }) => {
      const isProvisional = status === 'invited' || status === 'pending';
      return deliveries.map(({ id }) => ({ deliveryId: id, nameField, memberId, isProvisional }));
    }),
  );
}

export async function eraseDeliveryNames(
  context: OrganizationContext,
  memberId: string,
): Promise<void> {
  const links = (await wasMemberAdmitted(context, memberId))
    ? await listErasableNameLinks(context, memberId)
    : [];
  for (const nameField of ['recipientName', 'collectedByName'] as const) {
    const ids = links.filter(link => link.nameField === nameField).map(link => link.deliveryId);
    await updateDeliveries(context, ids, { [nameField]: null });
    // The photo of a parcel shows its address label.
    if (nameField === 'recipientName') await deleteEntryPhotos(context, ids);
  }
  await deleteNameLinks(context, memberId);
}
