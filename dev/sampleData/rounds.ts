export async function seedRounds(): Promise<void> {}
