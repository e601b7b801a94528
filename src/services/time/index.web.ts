import type {TimeService} from './types';

// performance.now() restarts with the page; with its origin added, it carries on.
const monoAt = (pageTime: number): number =>
  Math.round(performance.timeOrigin + pageTime);

export const time: TimeService = {
  read: () => ({mono: monoAt(performance.now()), wall: Date.now(), boot: null}),
  touchedAt: timestamp => monoAt(Math.min(timestamp, performance.now())),
  defer(task) {
    if (document.hidden) {
      setTimeout(task);
      return;
    }
    // An observer first reports just after the next frame, and the message then yields once more.
    const observer = new IntersectionObserver(() => {
      observer.disconnect();
      const {port1, port2} = new MessageChannel();
      port1.onmessage = () => {
        port1.close();
        task();
      };
      port2.postMessage(null);
    });
    observer.observe(document.body);
  },
};
