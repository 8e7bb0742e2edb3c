export interface LinkOpener {
  openInAppBrowser(url: string): Promise<void>;
  /** Opens `url` in the app that handles it, such as a store. */
  openExternalUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
