import {fireEvent, render, screen} from '@testing-library/react-native';

import {DatePicker} from './DatePicker';

const onChange = jest.fn();
const onClose = jest.fn();

function changeCalendarDate(date: Date) {
  fireEvent(screen.getByTestId('calendar'), 'change', {
    nativeEvent: {timestamp: date.getTime()},
  });
}

describe('DatePicker', () => {
  beforeEach(() => {
    render(
      <DatePicker
        value={new Date(2027, 0, 8)}
        colorScheme="dark"
        accentColor="#A5B4FC"
        onChange={onChange}
        onClose={onClose}
      />,
    );
  });

  it("shows an inline calendar in the app's colors", () => {
    expect(screen.getByTestId('calendar').props).toMatchObject({
      displayIOS: 'inline',
      themeVariant: 'dark',
      accentColor: '#A5B4FC',
    });
  });

  it('reports a tapped day at once', () => {
    changeCalendarDate(new Date(2027, 2, 1));

    expect(onChange).toHaveBeenCalledWith(new Date(2027, 2, 1));
  });

  it('stays open after a change', () => {
    changeCalendarDate(new Date(2027, 2, 1));

    expect(onClose).not.toHaveBeenCalled();
  });

  it('reports the preselected day on Done', () => {
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(onChange).toHaveBeenCalledWith(new Date(2027, 0, 8));
  });

  it('closes on Done', () => {
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
