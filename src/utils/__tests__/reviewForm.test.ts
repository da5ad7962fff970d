import { countReviewCharacters, reviewSchema } from '../reviewForm';

it.each([
  ['counts an emoji once', '🧶🧶', 2],
  ['counts a combining accent separately', 'e\u0301', 2],
  ['ignores surrounding white space', ' \n rug\u0085', 3],
])('%s, as the server does', (_name, body, expectedCount) => {
  expect(countReviewCharacters(body)).toBe(expectedCount);
});

it.each([
  [19, false],
  [20, true],
  [2000, true],
  [2001, false],
])('validates a body of %i emoji as %s', (length, isValid) => {
  expect(reviewSchema.isValidSync({ stars: 5, body: '🧶'.repeat(length) })).toBe(isValid);
});
