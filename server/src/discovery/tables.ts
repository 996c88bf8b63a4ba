import type { CellKind } from './cells';

declare module '../db/database' {
  interface Tables {
    skips: { athleteId: string; skippedId: string; endsAt: Date };
    mapCells: { level: number; x: number; y: number; kind: CellKind; total: number; latSum: number; lngSum: number };
  }
}
