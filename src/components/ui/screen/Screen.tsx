import {useState} from 'react';

import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {ScreenFrame, type ScreenFrameProps} from './ScreenFrame';
import {type HeaderProps, ScreenHeader} from './ScreenHeader';
import {ScreenPage} from './ScreenPage';

/** A screen with a gradient header, a page for `children` and an optional footer. */
export function Screen({
  footer,
  bottomBar,
  children,
  ...headerProps
}: HeaderProps & ScreenFrameProps) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const [headerContentHeight, setHeaderContentHeight] = useState(0);
  return (
    <ScreenFrame footer={footer} bottomBar={bottomBar}>
      <ScreenHeader
        isCollapsed={isKeyboardVisible}
        contentHeight={headerContentHeight}
        onContentHeightChange={setHeaderContentHeight}
        {...headerProps}
      />
      <ScreenPage
        collapseDistance={isKeyboardVisible ? 0 : headerContentHeight}>
        {children}
      </ScreenPage>
    </ScreenFrame>
  );
}
