export async function seedNotifications(): Promise<void> {}
