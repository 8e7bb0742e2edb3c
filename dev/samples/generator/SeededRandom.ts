const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Park-Miller generator. Equal seeds produce equal sequences on every engine. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    if (!Number.isInteger(seed) || seed < 1 || seed >= MODULUS) {
      throw new Error(`seed must be an integer from 1 to ${MODULUS - 1}, received ${seed}`);
    }
    this.state = seed;
  }

  /** Both bounds are inclusive. */
  generateInteger(min: number, max: number): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return min + (this.state % (max - min + 1));
  }

  generateBoolean(truePercent: number): boolean {
    return this.generateInteger(1, 100) <= truePercent;
  }

  generateId(): string {
    return "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
      this.generateInteger(0, 15).toString(16),
    );
  }

  pickElement<T>(elements: readonly T[]): T {
    return elements[this.generateInteger(0, elements.length - 1)];
  }
}
