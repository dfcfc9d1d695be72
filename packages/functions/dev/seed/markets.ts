export async function seedMarkets(): Promise<void> {}
