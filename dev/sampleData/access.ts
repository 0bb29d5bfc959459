export async function seedAccess(): Promise<void> {}
