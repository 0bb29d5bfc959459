export async function seedIncidents(): Promise<void> {}
