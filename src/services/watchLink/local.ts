import type {WatchLink} from './types';

/** A change to one path, or a greeting that asks for all that the other side has put. */
export type Delivery = {path: string; text: string | null} | 'hello';

export interface LocalLink extends WatchLink {
  receive(delivery: Delivery): void;
}

/** One end of a link in memory. Whatever carries `send` to the other end's `receive` may be unreliable. */
export function createLocalLink(send: (delivery: Delivery) => void): LocalLink {
  const items = new Map<string, {text: string; own: boolean}>();
  const listeners: (() => void)[] = [];

  function keep(path: string, text: string | null, own: boolean): void {
    if (text === null) {
      items.delete(path);
    } else {
      items.set(path, {text, own});
    }
  }

  async function change(path: string, text: string | null): Promise<void> {
    keep(path, text, true);
    send({path, text});
  }

  return {
    list: async () => [...items.keys()],
    get: async path => items.get(path)?.text ?? null,
    put: change,
    remove: path => change(path, null),
    onChange: listener => listeners.push(listener),
    receive(delivery) {
      if (delivery === 'hello') {
        items.forEach(({text, own}, path) => own && send({path, text}));
      } else {
        keep(delivery.path, delivery.text, false);
        listeners.forEach(listener => listener());
      }
    },
  };
}
