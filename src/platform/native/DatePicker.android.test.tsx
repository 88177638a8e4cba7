import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';

import type {DatePickerProps} from '../platform';
import {DatePicker} from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const props: DatePickerProps = {
  value: new Date(2027, 0, 8),
  colorScheme: 'light',
  accentColor: '#4F46E5',
  onChange: jest.fn(),
  onClose: jest.fn(),
};

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

describe('DatePicker', () => {
  it('passes the confirmed date to the latest onChange', () => {
    const date = new Date(2027, 2, 1);
    const onChange = jest.fn();
    const {rerender} = render(<DatePicker {...props} />);
    rerender(<DatePicker {...props} onChange={onChange} />);

    getDialogOptions()?.onValueChange?.(
      {nativeEvent: {timestamp: date.getTime(), utcOffset: 0}},
      date,
    );

    expect(onChange).toHaveBeenCalledWith(date);
  });

  it('reports a dismissed dialog', () => {
    render(<DatePicker {...props} />);

    getDialogOptions()?.onDismiss?.();

    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when its parent renders again', () => {
    const {rerender} = render(<DatePicker {...props} />);

    rerender(
      <DatePicker
        {...props}
        value={new Date(2027, 0, 8)}
        onChange={jest.fn()}
      />,
    );

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    const {unmount} = render(<DatePicker {...props} />);

    unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
