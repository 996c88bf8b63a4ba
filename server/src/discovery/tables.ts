import type { Belt } from '@jiu-jitsu/domain/belts';

declare module '../db/database' {
  interface Tables {
    skips: { athleteId: string; skippedId: string; endsAt: Date };
    mapCells: { level: number; x: number; y: number; belt: Belt; athletes: number; latSum: number; lngSum: number };
  }
}
