export interface DevOption {
  name: string;
  choices: readonly string[];
  value: string;
}

/** The switches that decide what the fakes do. The dev panel and the tests set them by name. */
export class DevOptions {
  private readonly choicesByName = new Map<string, readonly string[]>();
  private readonly listeners = new Set<(name: string) => void>();

  constructor(readonly values: Record<string, string> = {}) {}

  /** Declares an option whose default is its first choice, and returns a getter for its value. */
  defineOption<const T extends string>(name: string, choices: readonly T[]): () => T {
    this.choicesByName.set(name, choices);
    return () => choices.find((choice) => choice === this.values[name]) ?? choices[0];
  }

  setOption(name: string, value: string): void {
    if (!this.choicesByName.get(name)?.includes(value))
      throw new Error(`Option "${name}" has no choice "${value}"`);
    this.setValue(name, value);
  }

  /** Stores a value that is not one of a fixed set of choices. */
  setValue(name: string, value: string): void {
    this.values[name] = value;
    this.listeners.forEach((listener) => listener(name));
  }

  listOptions(): DevOption[] {
    return [...this.choicesByName].map(([name, choices]) => ({
      name,
      choices,
      value: this.values[name] ?? choices[0],
    }));
  }

  subscribe(listener: (name: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
