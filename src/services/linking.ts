export interface Linking {
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}
