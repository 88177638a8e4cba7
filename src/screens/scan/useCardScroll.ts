import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useRef} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';

import {useChangeEffect} from '../../hooks/useChangeEffect';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import type {Scan} from '../../models/scans/scan';
import {spacing} from '../../theme/layout';
import type {BarcodeFieldHandle} from './components/BarcodeField';

const CARD_MARGIN = 6;

interface CardScrollOptions {
  hasCard: boolean;
  /** A message about the latest code is above the card, and must stay visible. */
  hasCodeMessage: boolean;
  barcodeFieldRef: RefObject<BarcodeFieldHandle | null>;
}

/**
 * Keeps the whole card visible on a small screen and above the keyboard. It limits
 * the card to the list's height, and scrolls the barcode field away if both do not fit.
 */
export function useCardScroll({
  hasCard,
  hasCodeMessage,
  barcodeFieldRef,
}: CardScrollOptions) {
  const listRef = useRef<FlashListRef<Scan>>(null);
  const layout = useRef({viewportHeight: 0, cardTop: 0, cardHeight: 0});
  const maxCardHeight = useSharedValue(0);
  const hasUserScrolled = useRef(false);
  const isKeyboardVisible = useIsKeyboardVisible();

  useChangeEffect(isKeyboardVisible, revealCard);
  useChangeEffect(hasCard, () => {
    if (!hasCard) {
      scrollToTop();
    }
  });

  function revealCard(): void {
    const canScroll = isKeyboardVisible
      ? !barcodeFieldRef.current?.isFocused()
      : !hasUserScrolled.current && !hasCodeMessage;
    if (!hasCard || !canScroll) {
      return;
    }
    const {cardTop, cardHeight, viewportHeight} = layout.current;
    const fitsBelowField = cardTop + cardHeight + CARD_MARGIN <= viewportHeight;
    listRef.current?.scrollToOffset({
      offset: fitsBelowField ? 0 : cardTop - CARD_MARGIN,
      animated: true,
    });
  }

  function handleViewportLayout({nativeEvent}: LayoutChangeEvent): void {
    layout.current.viewportHeight = nativeEvent.layout.height;
    maxCardHeight.set(nativeEvent.layout.height - 2 * CARD_MARGIN);
    revealCard();
  }

  function handleCardLayout({nativeEvent}: LayoutChangeEvent): void {
    // `y` is relative to the list's header, which starts below the list's padding.
    layout.current.cardTop = spacing.gutter + nativeEvent.layout.y;
    layout.current.cardHeight = nativeEvent.layout.height;
    revealCard();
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
    maxCardHeight,
    scrollToTop,
    handleViewportLayout,
    handleCardLayout,
    handleScrollBeginDrag,
  };
}
