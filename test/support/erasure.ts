/** `member` asks for deletion, and the administrator of `organization` completes it. */
export async function eraseMember(organization, member) {
  await member.call('requestDeletion');
  await organization.admin.call('completeDeletion', { params: { id: member.user.id } });
}
