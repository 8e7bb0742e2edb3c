export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
}
