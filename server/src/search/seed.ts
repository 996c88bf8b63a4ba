import type { World } from '../seed/world';

export async function seedSearch(_world: World): Promise<void> {}
