import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { Refusal } from '@lcs/contracts/refusal';
import { parseAmount } from '@lcs/contracts/rules/money';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { asAndroid } from '../../testing/phone';
import { renderInApp } from '../../testing/render';
import { Sheet } from '../common/Sheet';
import { AmountField, maskAmount } from './AmountField';
import { Composer } from './Composer';
import { DateField } from './DateField';
import { DigitBoxes } from './DigitBoxes';
import { maskPhone, PhoneField } from './PhoneField';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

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

it("keeps a number's groups in order in Arabic, on Android too", () => {
  renderInApp(<PhoneField label="Phone" value="091 234" onChange={jest.fn()} />);
  expect(screen.getByLabelText('Phone')).toHaveStyle({ direction: 'ltr', writingDirection: 'ltr' });
});

it("takes a day from the iPhone's wheel only once it is confirmed", () => {
  const onChange = jest.fn();
  renderInApp(<DateField label="Born" value="1990-05-01" onChange={onChange} />);
  fireEvent.press(screen.getByText('1 May 1990'));
  const wheel = screen.UNSAFE_getByType(DateTimePicker);
  expect(wheel.props.value).toEqual(new Date(1990, 4, 1));
  fireEvent(wheel, 'valueChange', {}, new Date(1991, 11, 31));
  expect(onChange).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Done'));
  expect(onChange).toHaveBeenCalledWith('1991-12-31');
});

it('asks Android for the day and then the time', () => {
  asAndroid();
  const onChange = jest.fn();
  const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  const [day, moment] = [new Date(2030, 0, 2), new Date(2030, 0, 2, 18, 30)];
  renderInApp(<DateField label="Starts" mode="datetime" value="" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button'));
  expect(dialog().mode).toBe('date');
  act(() => dialog().onValueChange({}, day));
  expect(dialog()).toMatchObject({ mode: 'time', value: day });
  act(() => dialog().onValueChange({}, moment));
  expect(onChange.mock.calls).toEqual([[moment.toISOString()]]);
});

it("closes only the top sheet on Android's back button", () => {
  const pressBack = asAndroid();
  const [closeGift, closePin] = [jest.fn(), jest.fn()];
  renderInApp(
    <>
      <Sheet visible title="Gift" onClose={closeGift} />
      <Sheet visible title="PIN" onClose={closePin} />
    </>,
  );
  expect(pressBack()).toBe(true);
  expect([closeGift.mock.calls.length, closePin.mock.calls.length]).toEqual([0, 1]);
});

it('starts what is typed at the edge of its own script', () => {
  renderInApp(<TextField label="Note" value="مرحبًا" onChange={jest.fn()} />);
  expect(screen.getByLabelText('Note')).toHaveStyle({ textAlign: 'right' });
});

it('keeps a message that could not be sent, and clears one that was', async () => {
  const onSend = jest.fn().mockRejectedValueOnce(new Refusal('unreachable'));
  renderInApp(<Composer draftId="room" label="Message" maxLength={50} onSend={onSend} />);
  const box = screen.getByLabelText('Message');
  fireEvent.changeText(box, ' Hello ');
  fireEvent.press(screen.getByLabelText('Send'));
  await screen.findByText(new Refusal('unreachable').message);
  expect(box).toHaveDisplayValue(' Hello ', { normalizer: String });
  fireEvent.press(screen.getByLabelText('Send'));
  await waitFor(() => expect(box).toHaveDisplayValue(''));
  expect(onSend).toHaveBeenLastCalledWith('Hello');
});

it('offers every option again after a search', () => {
  const options = [...'abcdefghijkl'].map((value) => ({ value, label: `City ${value}` }));
  renderInApp(<SelectField label="From" options={options} value="" onChange={jest.fn()} />);
  fireEvent.press(screen.getByLabelText('From'));
  fireEvent.changeText(screen.getByLabelText('Search'), 'city b');
  expect(screen.queryByText('City a')).toBeNull();
  fireEvent.press(screen.getByText('City b'));
  act(() => screen.UNSAFE_getByType(BottomSheetModal).props.onDismiss());
  fireEvent.press(screen.getByLabelText('From'));
  expect(screen.getByText('City a')).toBeVisible();
});
