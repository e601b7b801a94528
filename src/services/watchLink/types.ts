/**
 * Texts at paths, which the phone and the watch both see once they have been
 * within reach. Calls work out of reach too. A change may arrive late, twice or
 * never, so each side says everything again whenever its app comes forward.
 */
export interface WatchLink {
  /** What either side has put. */
  list(): Promise<string[]>;
  get(path: string): Promise<string | null>;
  put(path: string, text: string): Promise<void>;
  remove(path: string): Promise<void>;
  onChange(listener: () => void): void;
}
