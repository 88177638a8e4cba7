import {render} from '@testing-library/react-native';
import type {ReactElement} from 'react';

import {AppearanceProvider} from '../context/appearance.context';
import {PlatformProvider} from '../context/platform.context';
import {ToastProvider} from '../context/toast.context';
import {createFakePlatform} from './fakePlatform';

/** Renders a generic component, which needs no session, store or navigator. */
export function renderComponent(element: ReactElement): void {
  render(
    <PlatformProvider value={createFakePlatform()}>
      <AppearanceProvider>
        <ToastProvider>{element}</ToastProvider>
      </AppearanceProvider>
    </PlatformProvider>,
  );
}
