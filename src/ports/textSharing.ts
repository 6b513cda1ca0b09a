export interface TextSharing {
  copyText(text: string): Promise<void>;
  /** Opens the share sheet and also resolves when it is dismissed. Null where there is none. */
  shareText: ((text: string) => Promise<void>) | null;
}
