import { format } from 'date-fns';
import { useStore } from 'zustand';

import type { PhoneControls } from '../phone/createPhoneControls';
import { OutputRow } from './rows';
import { Section } from './Section';
import { usePolledValue } from './usePolledValue';

const CLOCK_STEPS = {
  '+1 hour': { hours: 1 },
  '+1 day': { days: 1 },
  '+1 week': { weeks: 1 },
};

export function ClockSection({ phone }: { phone: PhoneControls }) {
  const { clockOffsetMs } = useStore(phone.deviceStore);
  const systemTime = usePolledValue(Date.now);

  return (
    <Section title="Clock">
      <OutputRow label="Phone time">
        {systemTime !== null &&
          format(systemTime + clockOffsetMs, 'EEE, d MMM yyyy HH:mm')}
      </OutputRow>
      <div className="actions">
        {Object.entries(CLOCK_STEPS).map(([label, duration]) => (
          <button key={label} onClick={() => phone.advanceClock(duration)}>
            {label}
          </button>
        ))}
        <button disabled={clockOffsetMs === 0} onClick={phone.resetClock}>
          Reset clock
        </button>
      </div>
    </Section>
  );
}
