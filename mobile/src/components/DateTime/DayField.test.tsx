import { fireEvent, render, screen } from '@testing-library/react-native';
import { DayField } from './DayField';

const onChange = jest.fn();

function createField(value = '') {
  return <DayField label="Expiry" value={value} onChange={onChange} />;
}

function typeDate(day, month, year) {
  fireEvent.changeText(screen.getByLabelText('Expiry: Day'), day);
  fireEvent.changeText(screen.getByLabelText('Expiry: Month'), month);
  fireEvent.changeText(screen.getByLabelText('Expiry: Year'), year);
}

function selectEthiopianCalendar() {
  fireEvent.press(screen.getByRole('radio', { name: 'Ethiopian' }));
}

function getTypedParts() {
  return screen.getAllByLabelText(/Expiry: (Day|Month|Year)/).map(({ props }) => props.value);
}

it('reads a Gregorian date', () => {
  render(createField());
  typeDate('11', '09', '2027');
  expect(onChange).toHaveBeenLastCalledWith('2027-09-11');
});

it('reads a day of Pagume', () => {
  render(createField());
  selectEthiopianCalendar();
  typeDate('6', '13', '2019');
  expect(onChange).toHaveBeenLastCalledWith('2027-09-11');
});

it('converts the date when the calendar changes', () => {
  render(createField('2027-09-12'));
  selectEthiopianCalendar();
  expect(getTypedParts()).toEqual(['1', '1', '2020']);
});

it('reports an impossible date as empty, with an error', () => {
  render(createField());
  typeDate('30', '2', '2028');
  expect(onChange).toHaveBeenLastCalledWith('');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a real date.');
});

it('shows a value that the parent sets later', () => {
  render(createField());
  screen.rerender(createField('2029-05-04'));
  expect(getTypedParts()).toEqual(['4', '5', '2029']);
});
