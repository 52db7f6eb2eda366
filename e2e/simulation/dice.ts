import { createHash } from 'node:crypto';

/** Every choice in a schedule comes from here, so that its seed replays it. */
export class Dice {
  private state: number;

  constructor(seed: number) {
    // Neighbouring seeds would otherwise begin with nearly the same rolls.
    this.state = createHash('sha256').update(String(seed)).digest().readUInt32BE() || 1;
  }

  /** A 32-bit xorshift generator. */
  private fraction() {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return (this.state >>> 0) / 2 ** 32;
  }

  chance(probability: number) {
    return this.fraction() < probability;
  }

  between(least: number, most: number) {
    return least + Math.floor(this.fraction() * (most - least + 1));
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)] as Item;
  }

  weighted<Item>(choices: [weight: number, item: Item][]): Item {
    let left = this.fraction() * choices.reduce((sum, [weight]) => sum + weight, 0);
    const chosen = choices.find(([weight]) => (left -= weight) < 0);
    if (!chosen) throw new Error('No choice has any weight');
    return chosen[1];
  }
}
