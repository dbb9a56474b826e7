import { useStore } from 'zustand';

import type { PhoneControls } from '../phone/createPhoneControls';
import { OutputRow, SelectRow } from './rows';
import { Section } from './Section';
import { usePolledValue } from './usePolledValue';

const PERMISSION_OPTIONS = { granted: 'Allowed', denied: 'Denied' };
const FAULT_OPTIONS = {
  none: 'None',
  storage: 'Storage full',
  recognition: 'Recognition',
  scheduling: 'Scheduling',
};

export function DeviceSection({ phone }: { phone: PhoneControls }) {
  const { language, notificationPermission, isPhotoAccessAllowed, fault } =
    useStore(phone.deviceStore);
  const { isForeground, isBrightnessMaximized, isKeptAwake } = useStore(
    phone.processStore,
  );
  const storedImageCount = usePolledValue(phone.countStoredImages);

  return (
    <Section title="System">
      <SelectRow
        label="Language"
        onChange={phone.setLanguage}
        options={{ en: 'English', ko: '한국어' }}
        value={language}
      />
      <SelectRow
        label="Notification permission"
        onChange={phone.setNotificationPermission}
        options={{ undetermined: 'Not asked', ...PERMISSION_OPTIONS }}
        value={notificationPermission}
      />
      <SelectRow
        label="Photo permission"
        onChange={status => phone.setPhotoAccess(status === 'granted')}
        options={PERMISSION_OPTIONS}
        value={isPhotoAccessAllowed ? 'granted' : 'denied'}
      />
      <SelectRow
        label="Simulated fault"
        onChange={phone.setFault}
        options={FAULT_OPTIONS}
        value={fault}
      />
      <OutputRow label="Brightness">
        {isBrightnessMaximized ? 'Maximum' : 'Normal'}
      </OutputRow>
      <OutputRow label="Keep awake">{isKeptAwake ? 'On' : 'Off'}</OutputRow>
      <OutputRow label="Stored images">{storedImageCount}</OutputRow>
      <div className="actions">
        <button onClick={() => phone.setForeground(!isForeground)}>
          {isForeground ? 'Leave the app' : 'Return to the app'}
        </button>
        <button onClick={phone.restartApp}>Restart the app</button>
      </div>
    </Section>
  );
}
