export async function seedIntegrations(): Promise<void> {}
