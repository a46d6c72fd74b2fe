import { calculateWidgetMetrics } from './widget-metrics';

test.each([
  [110, { maxLineCount: 1, hasDetails: false }],
  [160, { maxLineCount: 2, hasDetails: false }],
  [300, { maxLineCount: 3, hasDetails: true }],
])('a height of %d dp gives %o', (height, expectedMetrics) => {
  expect(calculateWidgetMetrics({ width: 340, height }, 1)).toMatchObject(expectedMetrics);
});

test("applies the user's font scale", () => {
  expect(calculateWidgetMetrics({ width: 340, height: 220 }, 1.3).textScale).toBe(1.3);
});

test('limits the font scale so that three rows fit the smallest widget', () => {
  expect(calculateWidgetMetrics({ width: 250, height: 110 }, 2).textScale).toBe(1);
});
