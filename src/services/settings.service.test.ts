import { buildBenefit } from '../../test/builders';
import { restartServices, setUpSignedInPhone } from '../../test/serviceSetup';
import { getBenefits } from '../../test/stateQueries';

const getSettings = services => services.stores.settings.getState();

it('stores each of several concurrent changes', async () => {
  const { adapters, services } = await setUpSignedInPhone();

  await Promise.all([
    services.settings.toggleDefaultOffset(14),
    services.settings.toggleDefaultOffset(1),
    services.settings.setReminderTime('20:00'),
  ]);

  expect(getSettings(await restartServices(adapters))).toEqual({
    defaultOffsets: [14, 7, 0],
    reminderTime: '20:00',
  });
});

it('keeps the previous reminder time when the write fails', async () => {
  const { adapters, services } = await setUpSignedInPhone();
  jest
    .spyOn(adapters.settingsStorage, 'setItem')
    .mockRejectedValue(new Error('disk I/O error'));

  await expect(services.settings.setReminderTime('20:00')).rejects.toThrow(
    'disk I/O error',
  );

  expect(getSettings(services).reminderTime).toBe('09:00');
});

it.each([
  ['settings.v1.user-1', '{"reminderTi'],
  ['settings.v1.user-1', '{"reminderTime":"25:99","defaultOffsets":null}'],
  ['device.v1', ''],
  ['device.v1', 'null'],
])('launches with default settings when %s is %j', async (key, value) => {
  const { adapters } = await setUpSignedInPhone([buildBenefit()]);
  adapters.settingsStorage.items.set(key, value);

  const services = await restartServices(adapters);

  expect(getBenefits(services)).toHaveLength(1);
  expect(getSettings(services)).toEqual({
    defaultOffsets: [7, 1, 0],
    reminderTime: '09:00',
  });
});

it('gives a field that is missing from the stored value its default', async () => {
  const { adapters } = await setUpSignedInPhone();
  adapters.settingsStorage.items.set(
    'settings.v1.user-1',
    '{"reminderTime":"20:00"}',
  );

  expect(getSettings(await restartServices(adapters))).toEqual({
    defaultOffsets: [7, 1, 0],
    reminderTime: '20:00',
  });
});
