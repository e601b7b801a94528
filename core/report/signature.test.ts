import fc from 'fast-check';
import {
  inkBox,
  isBlank,
  isPathData,
  MAX_PATH_LENGTH,
  PAD,
  padPoint,
  strokePath,
} from './signature';

test('whatever is drawn, on a pad of any size and past its edges, is path data inside the pad', () => {
  const coordinate = fc.double({min: -500, max: 3000, noNaN: true});
  const stroke = fc.array(fc.record({x: coordinate, y: coordinate}), {
    minLength: 1,
  });
  fc.assert(
    fc.property(
      fc.array(stroke, {minLength: 1}),
      fc.integer({min: 200, max: 1100}),
      (strokes, width) => {
        const path = strokes
          .map(points => strokePath(points.map(p => padPoint(p, width))))
          .join('');
        const box = inkBox(path);
        expect(isPathData(path)).toBe(true);
        expect(box.x + box.width).toBeLessThan(PAD.width + 0.01);
        expect(box.y + box.height).toBeLessThan(PAD.height + 0.01);
      },
    ),
    {seed: 1},
  );
});

test('the same shape on a small pad and a large one is the same path', () => {
  const drawn = (width: number) =>
    strokePath(
      [
        [0.1, 0.1],
        [0.4, 0.3],
        [0.9, 0.2],
      ].map(([x, y]) => padPoint({x: x * width, y: y * width}, width)),
    );
  expect(drawn(300)).toBe('M60 60Q240 180 390 150L540 120');
  expect(drawn(980)).toBe(drawn(300));
});

test.each([
  '',
  'L1 1',
  'M1',
  'M1 1L2',
  'M1 1"/><script>alert(1)</script>',
  'M1 1 onload=x',
  'M1 1LNaN NaN',
  'M1 1L1e99 2',
  'M1 1\n',
  'M1 1'.repeat(MAX_PATH_LENGTH),
])('text that is no path data is refused (%#)', text => {
  expect(isPathData(text)).toBe(false);
});

test('nothing, or a stray touch, is blank', () => {
  expect(['', 'M9 9L9 9', 'M9 9L14 12'].map(isBlank)).toEqual([
    true,
    true,
    true,
  ]);
  expect(isBlank('M9 9L90 9')).toBe(false);
});
