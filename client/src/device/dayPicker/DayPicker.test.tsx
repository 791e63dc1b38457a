import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';

import {DayPicker} from './DayPicker';
import {device} from '../../../spec/support/device';

function Field({start = null, min, max}) {
  const [day, setDay] = useState(start);
  return (
    <DayPicker
      label="Test day"
      value={day}
      display={day ?? 'none'}
      min={min}
      max={max}
      onChange={setDay}
      clearLabel="Clear"
    />
  );
}

const open = () => fireEvent.press(screen.getByRole('button', {name: /^Test day/}));
const choose = day => act(() => device.datePicker.choose(day));

test.each([
  ['America/Los_Angeles', 480],
  ['Pacific/Kiritimati', -840],
  ['Asia/Kolkata', -330],
])('days keep their date in %s', (zone, winterOffset) => {
  device.setTimeZone(zone);
  expect(new Date('2021-01-01').getTimezoneOffset()).toBe(winterOffset);
  render(<Field start="2021-03-10" min="2021-03-08" max="2021-03-15" />);
  open();
  expect(device.datePicker.showing()).toEqual({
    day: '2021-03-10',
    min: '2021-03-08',
    max: '2021-03-15',
  });
  // The day on which Los Angeles changes its clocks.
  choose('2021-03-14');
  expect(screen.getByText('2021-03-14')).toBeOnTheScreen();
});

test.each([
  ['behind', {min: '2999-01-01', max: '2999-01-08'}, '2999-01-01'],
  ['ahead', {min: '2001-01-01', max: '2001-01-08'}, '2001-01-08'],
])('with the clock %s, it opens on an allowed day that can be chosen', (_clock, range, day) => {
  render(<Field {...range} />);
  open();
  expect(device.datePicker.showing().day).toBe(day);
  choose(day);
  expect(screen.getByText(day)).toBeOnTheScreen();
});

test('a day can be cleared', () => {
  render(<Field start="2021-03-10" />);
  fireEvent.press(screen.getByRole('button', {name: 'Clear'}));
  expect(screen.getByText('none')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Clear'})).toBeNull();
});
