export async function seedFavorites(): Promise<void> {}
