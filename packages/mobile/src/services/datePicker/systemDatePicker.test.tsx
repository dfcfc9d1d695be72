import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { systemDatePicker } from './systemDatePicker';

jest.mock('@react-native-community/datetimepicker', () => () => null);

const { Picker } = systemDatePicker;

it('reports the local day of the chosen date', () => {
  const onChange = jest.fn();
  render(<Picker value="2020-10-01" onChange={onChange} />);
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2020, 9, 30, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2020-10-30');
});

it('opens on local midnight of the given day', () => {
  render(<Picker value="2020-10-30" />);
  expect(screen.UNSAFE_getByType(DateTimePicker).props.value).toEqual(new Date(2020, 9, 30));
});
