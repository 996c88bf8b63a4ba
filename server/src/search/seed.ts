import type { World } from '../seed/world';
import { athleteSearchIndex } from './upkeep';

export const seedSearch = ({ db }: Pick<World, 'db'>) => athleteSearchIndex.rebuild(db, () => {});
