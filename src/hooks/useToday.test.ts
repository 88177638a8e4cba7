import {focusManager} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';

import {useToday} from './useToday';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 31, 23, 59)));

it.each([
  [MINUTE_MS - 1, '2027-01-31'],
  [MINUTE_MS, '2027-02-01'],
])('%i ms after 23:59 on January 31 returns %s', (elapsedMs, expectedDate) => {
  const {result} = renderHook(useToday);

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expectedDate);
});

it('changes again at the second midnight', () => {
  const {result} = renderHook(useToday);
  act(() => jest.advanceTimersByTime(MINUTE_MS));

  act(() => jest.advanceTimersByTime(DAY_MS));

  expect(result.current).toBe('2027-02-02');
});

it('changes when the app returns to the foreground on a later day', () => {
  const {result} = renderHook(useToday);
  focusManager.setFocused(false);
  jest.setSystemTime(new Date(2027, 1, 3, 8));

  act(() => focusManager.setFocused(true));

  expect(result.current).toBe('2027-02-03');
});
