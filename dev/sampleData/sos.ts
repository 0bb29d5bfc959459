export async function seedSos(): Promise<void> {}
