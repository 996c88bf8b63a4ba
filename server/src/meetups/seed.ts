import type { World } from '../seed/world';

export async function seedMeetups(_world: World): Promise<void> {}
