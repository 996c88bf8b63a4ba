import type { World } from '../seed/world';

export async function seedProgress(_world: World): Promise<void> {}
