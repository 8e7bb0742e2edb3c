export type AppLifecycleState = "active" | "inactive" | "background";

export interface AppLifecycle {
  getState(): AppLifecycleState;
  /** Returns the function that removes `listener`. */
  subscribe(listener: (state: AppLifecycleState) => void): () => void;
}
