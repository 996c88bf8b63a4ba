import type { Frame } from './mapFrame';

/** A closed outline as `x, y, x, y, …` on the Mercator square. */
export type Ring = number[];

export interface Outline {
  ring: Ring;
  frame: Frame;
}

/** Outlines are stored and sent as whole numbers: this many to the world's width, about 10 m each. */
const STEPS = 2 ** 22;

/** Each number as its difference from the point before, which keeps it short. */
export function packRing(ring: Ring): number[] {
  const steps = ring.map((value) => Math.round(value * STEPS));
  return steps.map((value, at) => value - (steps[at - 2] ?? 0));
}

export function unpackOutline(packed: readonly number[]): Outline {
  const ring: Ring = [];
  const frame = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (let at = 0, x = 0, y = 0; at < packed.length; at += 2) {
    x += (packed[at] ?? 0) / STEPS;
    y += (packed[at + 1] ?? 0) / STEPS;
    ring.push(x, y);
    frame.left = Math.min(frame.left, x);
    frame.right = Math.max(frame.right, x);
    frame.top = Math.min(frame.top, y);
    frame.bottom = Math.max(frame.bottom, y);
  }
  return { ring, frame };
}

/** Keeps what lies on one side of a line: a step of the Sutherland–Hodgman algorithm. */
function cut(ring: Ring, axis: 0 | 1, line: number, side: 1 | -1): Ring {
  const kept: Ring = [];
  for (let at = 0, before = ring.length - 2; at < ring.length; before = at, at += 2) {
    const from = ((ring[before + axis] as number) - line) * side;
    const to = ((ring[at + axis] as number) - line) * side;
    if (from < 0 !== to < 0) {
      const start = ring[before + 1 - axis] as number;
      const along = start + (((ring[at + 1 - axis] as number) - start) * from) / (from - to);
      kept.push(axis === 0 ? line : along, axis === 0 ? along : line);
    }
    if (to >= 0) kept.push(ring[at] as number, ring[at + 1] as number);
  }
  return kept;
}

/** The parts of the outlines inside `view`, in every repeat of the world that it shows. */
export function clipOutlines(outlines: readonly Outline[], view: Frame): Ring[] {
  const rings: Ring[] = [];
  for (const { ring, frame } of outlines) {
    if (frame.bottom < view.top || frame.top > view.bottom) continue;
    for (let repeat = Math.ceil(view.left - frame.right); frame.left + repeat <= view.right; repeat++) {
      const band = cut(cut(ring, 1, view.top, 1), 1, view.bottom, -1);
      const moved = repeat === 0 ? band : band.map((value, at) => (at % 2 === 0 ? value + repeat : value));
      const inside = cut(cut(moved, 0, view.left, 1), 0, view.right, -1);
      if (inside.length >= 6) rings.push(inside);
    }
  }
  return rings;
}

/** Drops each point that is within `tolerance` of the last one kept. */
export function thinRing(ring: Ring, tolerance: number): Ring {
  const kept: Ring = [];
  for (let at = 0; at < ring.length; at += 2) {
    const [x = 0, y = 0] = [ring[at], ring[at + 1]];
    if (at === 0 || Math.hypot(x - (kept.at(-2) ?? 0), y - (kept.at(-1) ?? 0)) > tolerance) kept.push(x, y);
  }
  return kept;
}
