export async function seedGate(): Promise<void> {}
