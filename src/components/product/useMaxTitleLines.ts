import {useIsLargeText} from '../../hooks/useFontScale';

/** Returns how many lines a product's title may take between a row's image and its figure. */
export function useMaxTitleLines(): number {
  return useIsLargeText() ? 4 : 2;
}
