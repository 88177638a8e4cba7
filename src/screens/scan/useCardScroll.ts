import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useRef} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import {useChangeEffect} from '../../hooks/useChangeEffect';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import type {Scan} from '../../models/scans/scan';
import {spacing} from '../../theme/layout';
import type {BarcodeFieldHandle} from './components/BarcodeField';

/** Scrolls the Scan tab's list, so that the card's fields stay above the keyboard. */
export function useCardScroll(
  barcodeFieldRef: RefObject<BarcodeFieldHandle | null>,
) {
  const listRef = useRef<FlashListRef<Scan>>(null);
  const layout = useRef({viewportHeight: 0, cardBottom: 0});
  const isKeyboardVisible = useIsKeyboardVisible();

  useChangeEffect(isKeyboardVisible, revealCardFields);

  function revealCardFields(): void {
    const {cardBottom, viewportHeight} = layout.current;
    const offset = cardBottom + spacing.small - viewportHeight;
    if (
      isKeyboardVisible &&
      offset > 0 &&
      !barcodeFieldRef.current?.isFocused()
    ) {
      listRef.current?.scrollToOffset({offset, animated: false});
    }
  }

  function handleViewportLayout({nativeEvent}: LayoutChangeEvent): void {
    layout.current.viewportHeight = nativeEvent.layout.height;
    revealCardFields();
  }

  function handleCardLayout({nativeEvent}: LayoutChangeEvent): void {
    const {y, height} = nativeEvent.layout;
    // `y` is relative to the list's header, which starts below the list's padding.
    layout.current.cardBottom = spacing.gutter + y + height;
    revealCardFields();
  }

  function scrollToTop(): void {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }

  return {listRef, scrollToTop, handleViewportLayout, handleCardLayout};
}
