import {act, fireEvent, screen} from '@testing-library/react-native';

import {useShowToast} from '../../../context/toast.context';
import {renderComponent} from '../../../testing/renderComponent';
import {ToastHost} from './ToastHost';

let showToast: ReturnType<typeof useShowToast>;

function TestScreen() {
  showToast = useShowToast();
  return <ToastHost bottomInset={0} />;
}

/** Returns the toast's Undo handler. */
function showUndoToast(name: string) {
  const onPress = jest.fn();
  act(() =>
    showToast({
      text: `Deleted ${name}`,
      action: {label: `Undo ${name}`, onPress},
    }),
  );
  return onPress;
}

beforeEach(() => renderComponent(<TestScreen />));

it('keeps the action of an earlier toast available', () => {
  const undoFirst = showUndoToast('first');
  showUndoToast('second');

  fireEvent.press(screen.getByText('Undo first'));

  expect(undoFirst).toHaveBeenCalledTimes(1);
  expect(screen.getByText(/^Deleted/)).toHaveTextContent('Deleted second');
});

it('hides each toast after its own duration', () => {
  showUndoToast('first');
  act(() => jest.advanceTimersByTime(4000));
  showUndoToast('second');

  act(() => jest.advanceTimersByTime(2000));

  expect(screen.getByText(/^Deleted/)).toHaveTextContent('Deleted second');
});

it('replaces a toast that has no action', () => {
  act(() => showToast({text: 'Saved: Prep'}));

  act(() => showToast({text: 'Saved: Tax'}));

  expect(screen.getByText(/^Saved/)).toHaveTextContent('Saved: Tax');
});
