import type { Services } from "@/services";
import type { AppLifecycleState } from "@/services/appLifecycle";
import type { AuthenticationResult } from "@/services/deviceAuthenticator";

interface LockSessionState {
  /** True from a successful prompt until the user leaves the app. */
  isAuthenticated: boolean;
  isAppActive: boolean;
  isPrompting: boolean;
  /** Null until a prompt has finished since the user last left the app. */
  lastResult: AuthenticationResult | null;
}

/** The user must be back within this time of an external activity's start to stay authenticated. */
const EXTERNAL_ACTIVITY_TIMEOUT_MS = 60_000;
/** On Android, opening a browser resolves before the app is reported as in the background. */
const LAUNCH_TIMEOUT_MS = 1000;

/**
 * Tracks whether the user has authenticated since last leaving the app. It is independent of
 * `lockEnabled`, so a journal that loads late, as after a recovery, is locked from its first render.
 */
export class LockSession {
  private state: LockSessionState;
  private readonly listeners = new Set<() => void>();
  private pendingActivityCount = 0;
  private activityStartTime = 0;
  private isActivityLaunching = false;
  private isLockDeferred = false;

  constructor(
    private readonly services: Pick<Services, "appLifecycle" | "clock" | "deviceAuthenticator">,
  ) {
    this.state = {
      isAuthenticated: false,
      isAppActive: services.appLifecycle.getState() === "active",
      isPrompting: false,
      lastResult: null,
    };
  }

  getState = (): LockSessionState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Never rejects. A call made while a prompt is open resolves with "canceled". */
  authenticate = async (promptMessage: string): Promise<AuthenticationResult> => {
    if (this.state.isPrompting) return "canceled";
    this.activityStartTime = this.getTime();
    this.updateState({ isPrompting: true });
    const result = await this.services.deviceAuthenticator
      .authenticate(promptMessage)
      .catch((): AuthenticationResult => "failed");
    // Android's PIN screen reports success before the app is active, however long it was open.
    if (result === "success") this.activityStartTime = this.getTime();
    this.updateState({
      isAuthenticated: this.state.isAuthenticated || result === "success",
      isPrompting: false,
      lastResult: result,
    });
    return result;
  };

  runExternalActivity = async <T>(task: () => Promise<T>): Promise<T> => {
    this.activityStartTime = this.getTime();
    this.isActivityLaunching = true;
    this.pendingActivityCount++;
    try {
      return await task();
    } finally {
      this.pendingActivityCount--;
    }
  };

  handleLifecycleChange = (lifecycleState: AppLifecycleState): void => {
    if (lifecycleState === "background") {
      this.isLockDeferred = this.state.isPrompting || this.hasExternalActivity();
      this.isActivityLaunching = false;
      if (!this.isLockDeferred) this.clearAuthentication();
    }
    if (lifecycleState === "active" && this.isLockDeferred) {
      this.isLockDeferred = false;
      const hasTimedOut = !this.hasActivityStartedWithin(EXTERNAL_ACTIVITY_TIMEOUT_MS);
      if (hasTimedOut && this.state.isAuthenticated) this.clearAuthentication();
    }
    this.updateState({ isAppActive: lifecycleState === "active" });
  };

  private hasExternalActivity(): boolean {
    return this.pendingActivityCount > 0
      ? this.hasActivityStartedWithin(EXTERNAL_ACTIVITY_TIMEOUT_MS)
      : this.isActivityLaunching && this.hasActivityStartedWithin(LAUNCH_TIMEOUT_MS);
  }

  /** A negative elapsed time means that the clock was set back, which counts as a timeout. */
  private hasActivityStartedWithin(timeoutMs: number): boolean {
    const elapsedMs = this.getTime() - this.activityStartTime;
    return elapsedMs >= 0 && elapsedMs <= timeoutMs;
  }

  private getTime(): number {
    return this.services.clock.getNow().getTime();
  }

  private clearAuthentication(): void {
    this.updateState({ isAuthenticated: false, lastResult: null });
  }

  private updateState(changes: Partial<LockSessionState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
