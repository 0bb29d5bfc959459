export type MembersParams = { JoinOrganization: { code?: string } | undefined };
