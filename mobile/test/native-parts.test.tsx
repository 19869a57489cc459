import Feather from '@expo/vector-icons/Feather';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SIGNATURE_BOX } from '@tallyrun/contract';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import { DateInput } from '@/components/form/DateInput';
import { AboveKeyboard, DialogHost, Sheet } from '@/components/ui';
import { SignaturePad } from '@/features/worker/proof/SignaturePad';
import { WorkplaceContext } from '@/hooks/account.hooks';
import '@/locales/i18n';
import { confirm } from '@/stores/feedback.store';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeAll(() => Feather.loadFont());

const onIos = Platform.OS === 'ios';

const layOut = (view, layout) =>
  act(async () => fireEvent(view, 'layout', { persist: jest.fn(), nativeEvent: { layout } }));

const keyboard = (change, screenY) =>
  act(async () =>
    DeviceEventEmitter.emit(`keyboard${onIos ? 'Will' : 'Did'}${change}`, {
      endCoordinates: { screenY },
    }),
  );

test('a screen makes room for the keyboard, and takes all of it back', async () => {
  render(<AboveKeyboard testID="screen" />);
  await layOut(screen.getByTestId('screen'), { y: 0, height: 800 });
  await keyboard('Show', 500);
  expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 300 });
  await keyboard('Hide', 728);
  expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 0 });
});

test('a question can be answered above a sheet, with no second modal on iOS', async () => {
  render(
    <>
      <Sheet title="Split" onClose={jest.fn()} />
      <DialogHost />
    </>,
  );
  let answer;
  act(() => void (answer = confirm({ title: 'Split this run?', action: 'Yes' })));
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(onIos ? 1 : 2);
  fireEvent.press(screen.getByText('Yes'));
  expect(await answer).toBe(true);
});

test('a stroke that leaves the signature pad stops at its edge', async () => {
  const onSigned = jest.fn();
  render(<SignaturePad onSigned={onSigned} onClose={jest.fn()} />);
  const pad = screen.root.find(({ props }) => props.onResponderMove && props.onLayout);
  await layOut(pad, { width: SIGNATURE_BOX.width });
  const touch = (phase, nativeEvent) =>
    act(() => pad.props[`onResponder${phase}`]({ nativeEvent }));
  touch('Grant', { pageX: 70, pageY: 540, locationX: 50, locationY: 40 });
  touch('Move', { pageX: 90, pageY: 480, locationX: 7, locationY: 9 });
  fireEvent.press(screen.getByText('Done'));
  expect(onSigned).toHaveBeenCalledWith('M50 40L50 40L70 0');
});

test("a date is picked with the phone's own calendar", () => {
  const onChange = jest.fn();
  const picked = new Date(2027, 2, 9, 23, 30);
  jest
    .mocked(DateTimePickerAndroid.open)
    .mockImplementation((dialog) => dialog.onChange({ type: 'set' }, picked));
  render(
    <WorkplaceContext value={{ format: { date: (date) => date } }}>
      <DateInput label="Insured until" value="2027-03-01" onChange={onChange} />
    </WorkplaceContext>,
  );
  fireEvent.press(screen.getByText('2027-03-01'));
  if (onIos) {
    fireEvent(screen.UNSAFE_getByProps({ display: 'inline' }), 'change', {}, picked);
    fireEvent.press(screen.getByText('Done'));
  }
  expect(onChange).toHaveBeenCalledWith('2027-03-09');
});
