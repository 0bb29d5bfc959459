export async function seedAssemblies(): Promise<void> {}
