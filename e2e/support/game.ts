import type {Page} from '@playwright/test';
import {el, tap} from './app';

/** The player, then the action. */
export const score = (page: Page, player: string, points: number) =>
  tap(page, `player-${player}`, `points-${points}`);

export async function foul(page: Page, player: string, times = 1, kind = 'P') {
  for (let made = 0; made < times; made++) {
    await tap(page, `player-${player}`, `foul-${kind}`);
  }
}

export async function setClocks(page: Page, game: string, shot = '') {
  await tap(page, 'edit-clocks');
  await el(page, 'edit-game-clock').fill(game);
  if (shot) {
    await el(page, 'edit-shot-clock').fill(shot);
  }
  await tap(page, 'confirm');
}

export async function skipPeriods(page: Page, count = 1) {
  for (let skipped = 0; skipped < count; skipped++) {
    await tap(page, 'end-period', 'confirm', 'next-period');
  }
}

export const logRow = (page: Page, text: string) =>
  el(page, 'log-row').filter({hasText: text}).last();
