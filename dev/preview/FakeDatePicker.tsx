import {useState} from 'react';

import type {DatePickerProps} from '../../src/platform/platform';

const WEEKDAY_NAMES = ['SUN', 'MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT'];
const MONTH_NAMES = Array.from({length: 12}, (_, monthIndex) =>
  new Date(2000, monthIndex).toLocaleString('en-US', {month: 'long'}),
);
const YEARS = Array.from({length: 101}, (_, index) => 2000 + index);

function listDatesInMonth(year: number, monthIndex: number) {
  const dayCount = new Date(year, monthIndex + 1, 0).getDate();
  return Array.from(
    {length: dayCount},
    (_, index) => new Date(year, monthIndex, index + 1),
  );
}

/** An inline calendar, as on iOS. */
export function FakeDatePicker({
  value,
  colorScheme,
  accentColor,
  onChange,
  onClose,
}: DatePickerProps) {
  const [year, setYear] = useState(value.getFullYear());
  const [monthIndex, setMonthIndex] = useState(value.getMonth());

  return (
    <div
      role="group"
      aria-label="Calendar"
      className="calendar"
      style={{colorScheme}}>
      <header>
        <select
          aria-label="Month"
          value={monthIndex}
          onChange={event => setMonthIndex(Number(event.target.value))}>
          {MONTH_NAMES.map((name, index) => (
            <option key={name} value={index}>
              {name}
            </option>
          ))}
        </select>
        <select
          aria-label="Year"
          value={year}
          onChange={event => setYear(Number(event.target.value))}>
          {YEARS.map(option => (
            <option key={option}>{option}</option>
          ))}
        </select>
        <button aria-label="Dismiss calendar" onClick={onClose}>
          ✕
        </button>
      </header>
      {WEEKDAY_NAMES.map(name => (
        <small key={name}>{name}</small>
      ))}
      {listDatesInMonth(year, monthIndex).map(date => {
        const isSelected = date.toDateString() === value.toDateString();
        return (
          <button
            key={date.getDate()}
            aria-pressed={isSelected}
            style={{
              gridColumn: date.getDay() + 1,
              color: isSelected ? accentColor : undefined,
            }}
            onClick={() => {
              onChange(date);
              onClose();
            }}>
            {date.getDate()}
          </button>
        );
      })}
    </div>
  );
}
