import { parseAmount } from '@lcs/contracts/rules/money';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderInApp } from '../../testing/render';
import { AmountField, maskAmount } from './AmountField';
import { DigitBoxes } from './DigitBoxes';
import { maskPhone } from './PhoneField';

it.each([
  ['٠٩١٢٣', '091 23'],
  ['+218912345678', '091 234 5678'],
  ['+2189', '+2189'],
  ['09123456789', '09123456789'],
])('shows the phone %s as %s', (typed, shown) => {
  expect(maskPhone(typed)).toBe(shown);
});

it.each([
  ['5000', '5\u00A0000'],
  ['٤٠٫٥', '40٫5'],
  ['0.25', '0.25'],
  ['-1', '-1'],
])('shows the amount %s as %s', (typed, shown) => {
  expect(maskAmount(typed)).toBe(shown);
});

it('asks what 1,500 means', () => {
  const onChange = jest.fn();
  renderInApp(<AmountField label="Amount" value="1,500" onChange={onChange} />);
  fireEvent.press(screen.getByText('1 LYD and 500 dirhams'));
  expect(parseAmount(onChange.mock.calls[0][0])).toEqual({ ok: true, value: 1500 });
});

it('takes a pasted code in Arabic-Indic digits', () => {
  const onFilled = jest.fn();
  renderInApp(<DigitBoxes label="Code" value="" onChange={jest.fn()} onFilled={onFilled} />);
  fireEvent.changeText(screen.getByLabelText('Code'), '\u202A١٢٣ ٤٥٦\u202C');
  expect(onFilled).toHaveBeenCalledWith('123456');
});
