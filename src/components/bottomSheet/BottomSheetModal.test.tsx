import {act, fireEvent, screen} from '@testing-library/react-native';
import {Modal, TextInput} from 'react-native';

import {renderComponent} from '../../testing/renderComponent';
import {TextField} from '../forms/TextField';
import {BottomSheetModal} from './BottomSheetModal';

describe('a field with autoFocus', () => {
  beforeEach(() => {
    renderComponent(
      <BottomSheetModal isOpen onClose={jest.fn()}>
        <TextField label="Name" autoFocus value="" onChange={jest.fn()} />
      </BottomSheetModal>,
    );
  });

  it('is not focused before the modal is shown', () => {
    act(() => jest.advanceTimersByTime(1000));

    expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  });

  it('is focused after the modal is shown', () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'show');

    act(() => jest.advanceTimersByTime(1000));

    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  });
});
