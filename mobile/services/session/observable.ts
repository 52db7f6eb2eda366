/** Lets hooks watch a service without the service knowing React. */
export class Observable {
  private readonly listeners = new Set<() => void>();
  private changes = 0;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly version = (): number => this.changes;

  protected announce(): void {
    this.changes += 1;
    for (const listener of this.listeners) listener();
  }
}

/** Stands in for `subscribe` when there is nothing to watch. */
export const watchNothing = (): (() => void) => () => undefined;
