let lock: Promise<WakeLockSentinel | undefined> | undefined;

function release(): void {
  void lock?.then(held => held?.release());
  lock = undefined;
}

function acquire(): void {
  release();
  // Pages served without HTTPS have no wake lock, and a hidden page is refused one.
  lock = navigator.wakeLock?.request('screen').catch(() => undefined);
}

export function keepAwake(on: boolean): void {
  if (on) {
    // The browser drops the lock whenever the page is hidden.
    document.addEventListener('visibilitychange', acquire);
    acquire();
  } else {
    document.removeEventListener('visibilitychange', acquire);
    release();
  }
}
