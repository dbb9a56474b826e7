import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { androidDateTimePicker, iosDateTimePicker } from './dateTimePicker';

const INITIAL_DATE = new Date(2027, 0, 8);
const PICKED_DATE = new Date(2027, 2, 5);
const CHANGE_EVENT = {
  nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 540 },
};

it('reports the date that is picked in the iOS view', async () => {
  const onChange = jest.fn();
  const { InlinePicker } = iosDateTimePicker;
  await render(
    <InlinePicker
      mode="date"
      value={INITIAL_DATE}
      onChange={onChange}
      label="유효기간"
      language="ko"
      accentColor="#9A4700"
      colorScheme="light"
    />,
  );

  await fireEvent(screen.getByLabelText('유효기간'), 'change', CHANGE_EVENT);

  expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
});

describe('the Android dialog', () => {
  function openDialog(respond) {
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(respond);
    return androidDateTimePicker.openDialog('date', INITIAL_DATE);
  }

  it('resolves to the picked date', async () => {
    expect(
      await openDialog(({ onValueChange }) =>
        onValueChange(CHANGE_EVENT, PICKED_DATE),
      ),
    ).toEqual(PICKED_DATE);
  });

  it('resolves to null when it is dismissed', async () => {
    expect(await openDialog(({ onDismiss }) => onDismiss())).toBeNull();
  });

  it('rejects when there is no activity', async () => {
    await expect(
      openDialog(({ onError }) => onError({ code: 'E_NO_ACTIVITY' })),
    ).rejects.toEqual({ code: 'E_NO_ACTIVITY' });
  });
});
