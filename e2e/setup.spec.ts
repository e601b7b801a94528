import {
  el,
  expect,
  expectTexts,
  finishGame,
  openFrozen,
  startGame,
  tap,
  test,
} from './support/app';
import {foul} from './support/game';

test.beforeEach(({page}) => openFrozen(page));

test('a game needs no names and no roster, and defaults to 2026', async ({
  page,
}) => {
  await tap(page, 'new-game');
  await expect(el(page, 'edition-2026')).toBeChecked();
  await tap(page, 'profile-youth', 'start-game', 'bench-away', 'points-3');
  await expectTexts(page, {'game-clock': '08:00', 'bench-away': 'Away3'});
});

test('a duplicate number is named, and typing is not lost without a question', async ({
  page,
}) => {
  await tap(page, 'new-game');
  await el(page, 'home-roster').fill('4 Ana\n04 Bo');
  await tap(page, 'start-game');
  await expectTexts(page, {'error-home-roster': 'Number 4 is listed twice.'});
  await tap(page, 'back', 'cancel');
  await expect(el(page, 'home-roster')).toHaveValue('4 Ana\n04 Bo');
  await tap(page, 'back', 'confirm');
  await expectTexts(page, {'free-games': /0\/3/});
});

test('an earlier team comes back without its fouls', async ({page}) => {
  await startGame(page, {home: '00 Ana\n7 Bo'});
  await foul(page, 'home-00');
  await finishGame(page);
  await tap(page, 'back', 'new-game');
  await el(page, 'away-earlier').filter({hasText: 'Harbour'}).click();
  await expect(el(page, 'away-roster')).toHaveValue('00 Ana\n7 Bo');
  await tap(page, 'start-game');
  await expectTexts(page, {'fouls-away-00': '0 F'});
  await tap(page, 'game-menu', 'go-home');
  await el(page, 'game-row').filter({hasText: 'Final'}).click();
  await expectTexts(page, {'fouls-home-00': '1'});
});

test('one game is live at a time, and deleting asks first', async ({page}) => {
  await startGame(page);
  await tap(page, 'game-menu', 'go-home', 'new-game');
  await expect(el(page, 'toast')).toBeVisible();
  await tap(
    page,
    'resume-game',
    'game-menu',
    'go-home',
    'delete-game',
    'cancel',
  );
  await expect(el(page, 'game-row')).toHaveCount(1);
  await tap(page, 'delete-game', 'confirm');
  await expect(page.getByText('No games yet')).toBeVisible();
  await expectTexts(page, {'free-games': /1\/3/});
});
