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
    // An observer's first report comes in a task of its own, just after the next frame.
    const observer = new IntersectionObserver(() => {
      observer.disconnect();
      task();
    });
    observer.observe(document.body);
  },
};
