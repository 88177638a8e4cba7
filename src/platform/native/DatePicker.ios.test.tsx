import {fireEvent, render, screen} from '@testing-library/react-native';

import {DatePicker} from './DatePicker';

const onSelect = jest.fn();
const onCancel = jest.fn();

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
        onSelect={onSelect}
        onCancel={onCancel}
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

  it('reports no date before Done', () => {
    changeCalendarDate(new Date(2027, 2, 1));

    expect(onSelect).not.toHaveBeenCalled();
  });

  it('reports the chosen date on Done', () => {
    changeCalendarDate(new Date(2027, 2, 1));

    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(onSelect).toHaveBeenCalledWith(new Date(2027, 2, 1));
  });

  it('reports Cancel', () => {
    fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
