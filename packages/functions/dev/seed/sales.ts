export async function seedSales(): Promise<void> {}
