export async function seedDeliveries(): Promise<void> {}
