import fs from 'node:fs';
import path from 'node:path';
import {
  el,
  expect,
  expectTexts,
  openFrozen,
  startGame,
  tap,
  test,
} from './support/app';
import {foul, score} from './support/game';

const file = path.join(__dirname, '../../shared/games/game-09.json');

test('a real overtime game, tap by tap, gives its published box score', async ({
  page,
}) => {
  test.skip(
    !fs.existsSync(file),
    'The recorded games are not beside this checkout.',
  );
  test.setTimeout(300_000);
  const {rosters, actions, expected} = JSON.parse(
    fs.readFileSync(file, 'utf8'),
  );
  await openFrozen(page);
  await startGame(page, {
    home: rosters.home.join(' '),
    away: rosters.away.join(' '),
    choices: ['edition-2024', 'shot-clock-on'],
  });
  let clockMs = 600_000;
  let running = false;
  for (const action of actions) {
    if (!running && action.clockMs < clockMs) {
      await page.clock.fastForward(1000);
      await tap(page, 'start-stop');
      running = true;
    }
    if (action.clockMs < clockMs) {
      await page.clock.fastForward(clockMs - action.clockMs);
      clockMs = action.clockMs;
    }
    const player = `${action.team}-${action.player}`;
    if (action.type === 'score') {
      await score(page, player, action.points);
    } else if (action.type === 'foul') {
      await foul(page, player, 1, action.kind);
    } else if (action.type === 'benchFoul') {
      await tap(page, `bench-${action.team}`, `foul-${action.kind}`);
    } else if (action.type === 'timeout') {
      await tap(page, `timeout-${action.team}`);
      running = false;
    } else if (action !== actions.at(-1)) {
      await tap(page, 'next-period');
      clockMs = action.period < 4 ? 600_000 : 300_000;
      running = false;
    }
  }
  await expectTexts(page, {period: 'OT1', 'game-clock': '0.0'});
  await tap(page, 'finish-game');
  for (const team of ['home', 'away']) {
    await expect(el(page, `period-score-${team}`)).toHaveText(
      expected.byPeriod.map((period: any) => String(period[team])),
    );
    await expectTexts(page, {[`score-${team}`]: String(expected.final[team])});
    for (const [shirt, line] of Object.entries<any>(expected.players[team])) {
      await expectTexts(page, {
        [`points-${team}-${shirt}`]: String(line.points),
        [`fouls-${team}-${shirt}`]: new RegExp(`^${line.fouls}\\b`),
      });
    }
  }
});
