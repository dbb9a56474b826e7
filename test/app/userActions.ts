import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { parseISO } from 'date-fns';

import type { IncomingFile } from '../../src/types/import.types';
import type { FakeAdapters } from '../fakes/createFakeAdapters';
import {
  getButton,
  getField,
  getRow,
  getTopLayer,
  queryButton,
} from './queries';

const REPEATED_TAP_INTERVAL_MS = 200;

async function findEnabledButton(name: string | RegExp) {
  const button = getButton(name);
  await waitFor(() => expect(button).toBeEnabled());
  return button;
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await findEnabledButton(name));
}

/** Each tap goes to the button that has the name at that moment, enabled or not. */
export async function pressRepeatedly(name: string | RegExp, tapCount: number) {
  await findEnabledButton(name);
  for (let index = 0; index < tapCount && queryButton(name); index++) {
    const button = getButton(name);
    // On a phone, touchStart reaches the ancestors of a disabled button too.
    await fireEvent(button.parent!, 'touchStart');
    await fireEvent.press(button);
    await act(async () => jest.advanceTimersByTime(REPEATED_TAP_INTERVAL_MS));
  }
}

/** Delivers every tap before React renders again, as after a blocked JavaScript thread. */
export async function pressWithinOneFrame(
  name: string | RegExp,
  tapCount: number,
) {
  const { onClick } = (await findEnabledButton(name)).props;
  await act(async () => {
    for (let index = 0; index < tapCount; index++) {
      onClick({ nativeEvent: {} });
    }
  });
}

export async function selectTab(name: string | RegExp): Promise<void> {
  await userEvent.press(getTopLayer().getByRole('tab', { name }));
}

export async function toggleCheckbox(name: string | RegExp): Promise<void> {
  await userEvent.press(getTopLayer().getByRole('checkbox', { name }));
}

/** Replaces the field's text. */
export async function fillField(
  label: string | RegExp,
  text: string,
): Promise<void> {
  await fireEvent.changeText(getField(label), text);
}

export async function openBenefit(title: string): Promise<void> {
  await userEvent.press(getRow(title));
}

export async function openArchive(tabName: 'Used' | 'Expired'): Promise<void> {
  await selectTab('Archive');
  await selectTab(new RegExp(`^${tabName} · `));
}

export async function searchBenefits(query: string): Promise<void> {
  await pressButton('Search');
  await userEvent.paste(screen.getByRole('searchbox'), query);
}

/** An option's accessible name is its label followed by its hint. */
export async function selectAddOption(label: string): Promise<void> {
  await pressButton('Add a benefit');
  await pressButton(new RegExp(`^${label}, `));
}

export async function pasteMessage(text: string): Promise<void> {
  await selectAddOption('Paste text');
  await fillField('Coupon message', text);
  await pressButton('Read');
}

export async function pickImages(
  { imagePicker }: FakeAdapters,
  files: IncomingFile[],
): Promise<void> {
  imagePicker.queueResult({ status: 'picked', files });
  await selectAddOption('Pick screenshot');
}

export async function pickExpiryDate(
  { dateTimePicker }: FakeAdapters,
  expiresOn: string,
): Promise<void> {
  dateTimePicker.queueResult(parseISO(expiresOn));
  await pressButton(/^Expiry date/);
}

/** Opens manual entry and fills the required fields, without saving. */
export async function enterDraft(
  adapters: FakeAdapters,
  { title = 'Latte', expiresOn = '2027-01-18' } = {},
): Promise<void> {
  await selectAddOption('Enter manually');
  await fillField('Title', title);
  await pickExpiryDate(adapters, expiresOn);
}

export async function deleteOpenBenefit(): Promise<void> {
  await pressButton(/^Delete/);
  await pressButton('Delete');
}

export async function spendAmount(text: string): Promise<void> {
  await pressButton('Use part');
  await fillField(/^Amount /, text);
  await pressButton('Subtract');
}
