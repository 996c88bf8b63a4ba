import type { World } from '../seed/world';

export async function seedDiscovery(_world: World): Promise<void> {}
