export async function seedMembers(): Promise<void> {}
