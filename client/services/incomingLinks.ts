export interface IncomingLinks {
  /**
   * Calls `listener` with the URL that launched the app, if any, and with every later URL. Returns
   * the function that removes `listener`.
   */
  subscribe(listener: (url: string) => void): () => void;
}
