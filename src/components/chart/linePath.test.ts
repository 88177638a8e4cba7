import {insertStepCorners, splitIntoSegments} from './linePath';

it('splits a line at missing values', () => {
  const vertices = [null, {x: 1, y: 5}, {x: 2, y: 6}, null, null, {x: 5, y: 7}];

  expect(splitIntoSegments(vertices)).toEqual([
    [
      {x: 1, y: 5},
      {x: 2, y: 6},
    ],
    [{x: 5, y: 7}],
  ]);
});

it('holds the value of a step line until the next vertex', () => {
  const segment = [
    {x: 1, y: 5},
    {x: 2, y: 8},
  ];

  expect(insertStepCorners(segment)).toEqual([
    {x: 1, y: 5},
    {x: 2, y: 5},
    {x: 2, y: 8},
  ]);
});
