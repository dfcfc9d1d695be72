export async function seedAi(): Promise<void> {}
