import {reconcile, UNPAID} from './entitlement';

const HOUR = 3_600_000;
const START = Date.UTC(2027, 0, 1, 23, 30);
const receipt = {store: 'google', token: 'token'};
const answer = (...states) => ({
  online: true,
  purchases: states.map(state => ({
    id: state,
    productId: 'full',
    receipt,
    state,
    completed: false,
  })),
});
const after = (held, reply, hours = 0, mayRevoke = true) =>
  reconcile(held, reply, {now: START + hours * HOUR, mayRevoke});
const paid = after(UNPAID, answer('purchased'));
const afterEmpties = (hours, online = true) =>
  hours.reduce((held, at) => after(held, {purchases: [], online}, at), paid);

test('a purchase unlocks, and keeps its receipt', () => {
  expect(paid).toMatchObject({
    paid: true,
    productId: 'full',
    verifiedAt: '2027-01-01T23:30:00.000Z',
    receipt,
  });
});

test('a pending payment unlocks nothing', () => {
  expect(after(UNPAID, answer('pending'))).toBe(UNPAID);
});

test('a refund locks and drops the receipt', () => {
  expect(after(paid, answer('revoked'))).toEqual(UNPAID);
});

test('a purchase outweighs an earlier refund', () => {
  expect(after(UNPAID, answer('revoked', 'purchased')).paid).toBe(true);
});

test('only good news counts while revoking is not allowed', () => {
  expect(after(paid, answer('revoked'), 0, false)).toBe(paid);
  expect(after(afterEmpties([0, 24]), answer(), 48, false).paid).toBe(true);
  expect(after(UNPAID, answer('purchased'), 0, false).paid).toBe(true);
});

test('years of empty answers offline change nothing', () => {
  expect(afterEmpties([0, 100, 10_000, 50_000], false)).toBe(paid);
});

test('empty online answers lock on the third separate day', () => {
  expect(afterEmpties([0, 24]).paid).toBe(true);
  expect(afterEmpties([0, 24, 48]).paid).toBe(false);
});

test('many empty answers around one midnight count once', () => {
  expect(afterEmpties([0, 1, 2, 12, 23]).emptyAnswers).toHaveLength(1);
});

test('turning the date back adds no day', () => {
  expect(afterEmpties([0, -48, -96]).paid).toBe(true);
});

test('one confirmation clears the doubt', () => {
  const confirmed = after(afterEmpties([0, 24]), answer('purchased'), 30);
  expect(after(confirmed, answer(), 48).paid).toBe(true);
});
