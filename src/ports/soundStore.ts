export interface StoredSound {
  id: string;
  name: string;
}

/**
 * One account's voice recordings. They survive restarts, are invisible to other accounts and never
 * leave the device, so an implementation must also keep them out of cloud backups.
 */
export interface SoundStore {
  /**
   * Copies the audio at `tempUri` under a new id; the caller still owns the temporary file. Rejects,
   * storing nothing, when the disk is full.
   */
  save(name: string, tempUri: string): Promise<StoredSound>;
  /** The order is unspecified. */
  list(): Promise<StoredSound[]>;
  /** Resolves to a playable URI that is valid for this launch. Rejects when `id` is unknown. */
  uri(id: string): Promise<string>;
  /** Has no effect when `id` is unknown. */
  remove(id: string): Promise<void>;
}
