import type {Lifecycle} from '../lifecycle';
import type {WatchLink} from './types';

/** What a side has put at each path since its app last came forward. */
export type Sent = Map<string, string>;

/**
 * Runs a side's `round`, one at a time: now, when the link changes and when the
 * app comes forward. Returns the function that asks for another.
 */
export function startExchange(
  link: WatchLink,
  lifecycle: Lifecycle,
  round: (sent: Sent) => Promise<void>,
): () => void {
  let sent: Sent = new Map();
  let last = Promise.resolve();
  let queued = false;

  function request(): void {
    if (queued) {
      return;
    }
    queued = true;
    last = last
      .then(() => {
        queued = false;
        return round(sent);
      })
      // Every call fails on a phone with no Wear OS services. A later round takes up what this one left.
      .catch(() => {});
  }

  link.onChange(request);
  lifecycle.onChange(inForeground => {
    if (inForeground) {
      sent = new Map();
      request();
    }
  });
  request();
  return request;
}

/** Takes the ids in turn. One that fails is left for a later round, and holds up no other. */
export async function eachApart(
  ids: string[],
  handle: (id: string) => Promise<void>,
): Promise<void> {
  for (const id of ids) {
    await handle(id).catch(console.warn);
  }
}
