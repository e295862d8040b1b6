import type {Unsubscribe} from './device';

/** Immutable state with the interface that `useSyncExternalStore` expects. */
export class ObservableState<State> {
  private readonly listeners = new Set<() => void>();
  private state: State;

  constructor(initialState: State) {
    this.state = initialState;
  }

  readonly getState = (): State => this.state;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  protected setState(state: State): void {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}
