import type {TimeService} from './types';

// performance.now() restarts with the page; with its origin added, it carries on.
const monoAt = (pageTime: number): number =>
  Math.round(performance.timeOrigin + pageTime);

export const time: TimeService = {
  read: () => ({mono: monoAt(performance.now()), wall: Date.now(), boot: null}),
  touchedAt: timestamp => monoAt(Math.min(timestamp, performance.now())),
  defer(task) {
    // Unlike a timer, a message is not held back while the tab is hidden.
    const {port1, port2} = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      task();
    };
    port2.postMessage(null);
  },
};
