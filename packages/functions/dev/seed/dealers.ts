export async function seedDealers(): Promise<void> {}
