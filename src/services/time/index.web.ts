import type {TimeService} from './types';

// performance.now() restarts with the page; with its origin added, it carries on.
const monoAt = (pageTime: number): number =>
  Math.round(performance.timeOrigin + pageTime);

/** A hidden page draws no frames, and a visible one tells an observer just after the next. */
function afterFrame(task: () => void): void {
  if (document.hidden) {
    setTimeout(task);
    return;
  }
  const observer = new IntersectionObserver(() => {
    observer.disconnect();
    task();
  });
  observer.observe(document.body);
}

export const time: TimeService = {
  read: () => ({mono: monoAt(performance.now()), wall: Date.now(), boot: null}),
  touchedAt: timestamp => monoAt(Math.min(timestamp, performance.now())),
  // Two frames on, the one that draws a tap has surely reached the screen.
  defer: task => afterFrame(() => afterFrame(task)),
};
