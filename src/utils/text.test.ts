import {matchesQuery} from './text';

it.each([
  ['MUSLI', true],
  ['mart müsli', true],
  ['', true],
  ['müsli tea', false],
])('matchesQuery(%j) is %s', (query, expected) => {
  expect(matchesQuery(query, ['Früchte Müsli', null, 'Northgate Mart'])).toBe(
    expected,
  );
});
