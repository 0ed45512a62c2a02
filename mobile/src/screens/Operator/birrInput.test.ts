import { parseBirr } from './birrInput';

it.each([
  ['0', 0],
  [' 15 ', 15],
  ['15.00', 15],
  ['1,200', 1200],
  ['10 000', 10_000],
])('parses %j', (text, expectedAmount) => {
  expect(parseBirr(text, 10_000)).toBe(expectedAmount);
});

it.each(['', '1,5', '15.5', '1.200', '-1', '1e3', '10001'])('refuses %j', (text) => {
  expect(parseBirr(text, 10_000)).toBeNaN();
});
