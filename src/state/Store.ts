export type ReadonlyStore<State> = Pick<Store<State>, 'getState' | 'subscribe'>;

/** An observable value. Components read it with `useStore` or `useStoreSelector`. */
export class Store<State> {
  private readonly listeners = new Set<() => void>();

  constructor(private state: State) {}

  getState = (): State => this.state;

  setState(state: State): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
