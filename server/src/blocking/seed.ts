import type { World } from '../seed/world';

export async function seedBlocking(_world: World): Promise<void> {}
