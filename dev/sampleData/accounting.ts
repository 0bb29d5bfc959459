export async function seedAccounting(): Promise<void> {}
