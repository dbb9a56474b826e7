import { screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import {
  getCheckedLabels,
  getExpiryValue,
  getField,
  getHeading,
  getRowTitles,
} from '../../../test/app/queries';
import { launchApp, renderApp, restartApp } from '../../../test/app/renderApp';
import {
  enterDraft,
  fillField,
  openArchive,
  openBenefit,
  pickExpiryDate,
  pressButton,
  selectAddOption,
} from '../../../test/app/userActions';
import { setUpSignedInPhone } from '../../../test/serviceSetup';
import { readStoredTitles } from '../../../test/stateQueries';

async function renderDraft(fields = {}) {
  const adapters = await renderApp();
  await enterDraft(adapters, { title: 'Latte', ...fields });
  return adapters;
}

describe('manual entry', () => {
  it('starts with blank fields and the default offsets', async () => {
    await renderApp();

    await selectAddOption('Enter manually');

    expect(screen.getAllByDisplayValue('')).toHaveLength(4);
    expect(getExpiryValue()).toBe('Choose a date');
    expect(getCheckedLabels()).toEqual(['1 week', '1 day', 'That day']);
  });

  it('stores every field', async () => {
    const adapters = await renderDraft({ expiresOn: '2027-03-05' });
    await fillField('Place of use', 'Maple Coffee');
    await fillField('Coupon number', 'SAVE-20');
    await fillField('Amount or note', 'Tall size');

    await pressButton('Save');
    await restartApp(adapters);
    await openBenefit('Latte');

    expect(screen.getByText('Maple Coffee')).toBeOnTheScreen();
    expect(screen.getByText('SAVE-20')).toBeOnTheScreen();
    expect(screen.getByText('Valid until Fri, 5 Mar 2027')).toBeOnTheScreen();
    expect(screen.getByText('Tall size')).toBeOnTheScreen();
  });

  it('discards a typed draft after asking', async () => {
    await renderDraft();
    await pressButton('Cancel');

    await pressButton('Discard');

    expect(getHeading('No saved benefits yet')).toBeOnTheScreen();
  });

  it('keeps the date when the date dialog is cancelled', async () => {
    const { dateTimePicker } = await renderDraft({ expiresOn: '2027-03-05' });
    dateTimePicker.queueResult(null);

    await pressButton(/^Expiry date/);

    expect(getExpiryValue()).toBe('Fri, 5 Mar 2027');
  });

  it('takes the date from an inline picker, as on iOS', async () => {
    const { adapters } = await setUpSignedInPhone();
    const InlinePicker = ({ onChange }) => (
      <Button title="5 March" onPress={() => onChange(new Date(2027, 2, 5))} />
    );
    await launchApp({
      ...adapters,
      dateTimePicker: { presentation: 'inline', InlinePicker },
    });
    await selectAddOption('Enter manually');

    await pressButton(/^Expiry date/);
    await pressButton('5 March');
    await pressButton('Done');

    expect(getExpiryValue()).toBe('Fri, 5 Mar 2027');
  });
});

describe('validation', () => {
  const FIELD_LIMITS = [
    ['Title', 80],
    ['Place of use', 60],
    ['Coupon number', 64],
    ['Amount or note', 200],
  ];

  it.each(['', '   '])(
    'rejects the title %j and keeps the draft',
    async title => {
      await renderDraft({ title, expiresOn: '2027-03-05' });

      await pressButton('Save');

      expect(screen.getByRole('alert')).toHaveTextContent('Enter a title.');
      expect(getExpiryValue()).toBe('Fri, 5 Mar 2027');
    },
  );

  it('saves the same draft once a missing date is chosen', async () => {
    const adapters = await renderApp();
    await selectAddOption('Enter manually');
    await fillField('Title', 'Latte');
    await pressButton('Save');

    await pickExpiryDate(adapters, '2027-03-05');
    await pressButton('Save');

    expect(getRowTitles()).toEqual(['Latte']);
  });

  it('removes an error when the field is corrected', async () => {
    await renderDraft({ title: '' });
    await pressButton('Save');

    await fillField('Title', 'Latte');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it.each(FIELD_LIMITS)(
    'rejects %s over %i characters and keeps the text',
    async (label, limit) => {
      const text = 'A'.repeat(limit + 1);
      await renderDraft();
      await fillField(label, text);

      await pressButton('Save');

      expect(screen.getByRole('alert')).toHaveTextContent(
        `Use ${limit} characters or fewer.`,
      );
      expect(getField(label)).toHaveDisplayValue(text);
    },
  );

  it.each(FIELD_LIMITS)('accepts %s of %i characters', async (label, limit) => {
    await renderDraft();
    await fillField(label, 'A'.repeat(limit));

    await pressButton('Save');

    expect(screen.getByText('1 active')).toBeOnTheScreen();
  });
});

describe('a past date', () => {
  it('asks "Already expired — save to archive?" before storing anything', async () => {
    const adapters = await renderDraft({ expiresOn: '2027-01-07' });

    await pressButton('Save');

    expect(getHeading('Already expired — save to archive?')).toBeOnTheScreen();
    expect(await readStoredTitles(adapters)).toEqual([]);
  });

  it('keeps the draft when the user declines', async () => {
    await renderDraft({ expiresOn: '2027-01-07' });
    await pressButton('Save');

    await pressButton('Keep editing');

    expect(getField('Title')).toHaveDisplayValue('Latte');
  });

  it('saves under Expired when the user accepts', async () => {
    await renderDraft({ expiresOn: '2027-01-07' });
    await pressButton('Save');

    await pressButton('Save to archive');

    await openArchive('Expired');
    expect(getRowTitles()).toEqual(['Latte']);
  });

  it('does not include today', async () => {
    await renderDraft({ expiresOn: '2027-01-08' });

    await pressButton('Save');

    expect(getRowTitles()).toEqual(['Latte']);
  });
});

describe('a failed database write', () => {
  async function saveWithFailingDatabase() {
    const adapters = await renderDraft();
    adapters.database.failStatements(/INTO benefits/);
    await pressButton('Save');
    return adapters;
  }

  it('shows a message and keeps the draft', async () => {
    await saveWithFailingDatabase();

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(getField('Title')).toHaveDisplayValue('Latte');
  });

  it('allows saving again', async () => {
    const { database } = await saveWithFailingDatabase();
    database.clearFailure();

    await pressButton('Save');

    expect(getRowTitles()).toEqual(['Latte']);
  });
});
