import type { World } from '../seed/world';

export async function seedAcademies(_world: World): Promise<void> {}
