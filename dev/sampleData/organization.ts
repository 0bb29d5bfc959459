export async function seedOrganization(): Promise<void> {}
