/** Repeatable randomness, so that the same size gives the same world. */
export class Random {
  constructor(private state: number) {}

  /** From 0 up to, but not including, 1. */
  fraction(): number {
    this.state = (this.state + 0x9e3779b9) | 0;
    let mixed = Math.imul(this.state ^ (this.state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  }

  /** Both ends included. */
  between(min: number, max: number): number {
    return min + Math.floor(this.fraction() * (max - min + 1));
  }

  chance(probability: number): boolean {
    return this.fraction() < probability;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)] as Item;
  }

  /** Favours the first items, the way a few names and cities hold most people. */
  pickSkewed<Item>(items: readonly Item[]): Item {
    return items[Math.floor(2 * (items.length / 2 + 1) ** this.fraction()) - 2] as Item;
  }

  id(): string {
    return Array.from({ length: 4 }, () =>
      this.between(0, 2 ** 20 - 1)
        .toString(32)
        .padStart(4, '0'),
    ).join('');
  }
}
