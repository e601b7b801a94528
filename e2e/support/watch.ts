import type {Page} from '@playwright/test';
import {el, expect, openFrozen, tap} from './app';

export async function openWatch(page: Page, size = 192, query = '?paid=1') {
  await page.setViewportSize({width: size, height: size});
  await openFrozen(page, `./watch.html${query}`);
}

/** From a list of shirts, by the number's own key if it has one, or else by the pad. */
export async function pickShirt(page: Page, team: string, number: string) {
  const offered = (id: string) => el(page, id).count();
  const key = `player-${team}-${number}`;
  await expect(el(page, 'other-number').or(el(page, 'digit-0'))).toBeVisible();
  if (await offered(key)) {
    return tap(page, key);
  }
  if (await offered('other-number')) {
    await tap(page, 'other-number');
  }
  await tap(page, ...[...number].map(digit => `digit-${digit}`), 'confirm');
}

export async function foul(
  page: Page,
  team: string,
  number: string,
  kind = 'P',
) {
  await tap(page, `team-${team}`, 'foul');
  await pickShirt(page, team, number);
  await tap(page, `foul-${kind}`);
}

export async function score(
  page: Page,
  team: string,
  number: string,
  points: number,
) {
  await tap(page, `team-${team}`, 'scorer');
  await pickShirt(page, team, number);
  await tap(page, `points-${points}`);
}

export const endGame = (page: Page) =>
  tap(page, 'game-menu', 'end-game', 'confirm');

/** Whatever is past the round edge, clipped, or too small to tap. */
export function shapeFaults(page: Page): Promise<string[]> {
  return el(page, 'watch-face').evaluate(face => {
    const round = face.getBoundingClientRect();
    const radius = round.width / 2;
    const scale = round.width / (face as HTMLElement).offsetWidth;
    const overhangs = (box: DOMRect, corner: number) => {
      const reach = (from: number, size: number, origin: number) =>
        Math.abs(from + size / 2 - origin - radius) + size / 2 - corner;
      const x = reach(box.x, box.width, round.x);
      return Math.hypot(x, reach(box.y, box.height, round.y)) + corner > radius;
    };
    const faults: string[] = [];
    for (const part of face.querySelectorAll<HTMLElement>('*')) {
      const fault = (kind: string) =>
        faults.push(`${part.textContent}: ${kind}`);
      if (part.hasAttribute('aria-label')) {
        const box = part.getBoundingClientRect();
        const corner = parseFloat(getComputedStyle(part).borderTopLeftRadius);
        overhangs(box, corner * scale) && fault('past the edge');
        Math.min(box.width, box.height) < 44 && fault('too small');
      } else if (part.firstChild instanceof Text) {
        const range = document.createRange();
        range.selectNodeContents(part);
        [...range.getClientRects()].some(line => overhangs(line, 0)) &&
          fault('past the edge');
        const width = range.getBoundingClientRect().width;
        width > part.getBoundingClientRect().width + 0.01 && fault('clipped');
      }
      part.scrollHeight > part.clientHeight + 4 && fault('overflows');
    }
    return faults;
  });
}
