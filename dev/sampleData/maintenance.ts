export async function seedMaintenance(): Promise<void> {}
