import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useRef} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import {useChangeEffect} from '../../hooks/useChangeEffect';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import type {Scan} from '../../models/scans/scan';
import {spacing} from '../../theme/layout';
import type {BarcodeFieldHandle} from './components/BarcodeField';

const CARD_MARGIN = spacing.small;

/** Scrolls the Scan tab's list, so that the card's fields show on a small screen and above the keyboard. */
export function useCardScroll(
  hasCard: boolean,
  barcodeFieldRef: RefObject<BarcodeFieldHandle | null>,
) {
  const listRef = useRef<FlashListRef<Scan>>(null);
  const layout = useRef({viewportHeight: 0, cardTop: 0, cardHeight: 0});
  const hasUserScrolled = useRef(false);
  const isKeyboardVisible = useIsKeyboardVisible();

  useChangeEffect(isKeyboardVisible, revealCardFields);

  function revealCardFields(): void {
    const list = listRef.current;
    const isTypingBarcode =
      isKeyboardVisible && barcodeFieldRef.current?.isFocused();
    if (!list || !hasCard || isTypingBarcode) {
      return;
    }
    const {cardTop, cardHeight, viewportHeight} = layout.current;
    const bottomAlignedOffset =
      cardTop + cardHeight + CARD_MARGIN - viewportHeight;
    // A card that does not fit shows its verdict, unless one of its fields is being edited.
    const offset = isKeyboardVisible
      ? bottomAlignedOffset
      : Math.min(bottomAlignedOffset, cardTop - CARD_MARGIN);
    if (offset > 0 && (isKeyboardVisible || !hasUserScrolled.current)) {
      list.scrollToOffset({offset, animated: true});
    }
  }

  function handleViewportLayout({nativeEvent}: LayoutChangeEvent): void {
    layout.current.viewportHeight = nativeEvent.layout.height;
    revealCardFields();
  }

  function handleCardLayout({nativeEvent}: LayoutChangeEvent): void {
    // `y` is relative to the list's header, which starts below the list's padding.
    layout.current.cardTop = spacing.gutter + nativeEvent.layout.y;
    layout.current.cardHeight = nativeEvent.layout.height;
    revealCardFields();
  }

  function handleScrollBeginDrag(): void {
    hasUserScrolled.current = true;
  }

  function scrollToTop(): void {
    hasUserScrolled.current = false;
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }

  return {
    listRef,
    scrollToTop,
    handleViewportLayout,
    handleCardLayout,
    handleScrollBeginDrag,
  };
}
