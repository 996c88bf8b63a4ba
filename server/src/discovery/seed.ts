import type { World } from '../seed/world';
import { recountCells } from './cells';

export function seedDiscovery({ db }: World): Promise<void> {
  return recountCells(db);
}
