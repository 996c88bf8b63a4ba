import type { World } from '../seed/world';

export async function seedChat(_world: World): Promise<void> {}
