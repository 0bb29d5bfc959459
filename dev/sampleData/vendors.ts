export async function seedVendors(): Promise<void> {}
