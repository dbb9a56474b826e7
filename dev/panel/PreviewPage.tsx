import { useState } from 'react';

import logoUrl from '../../assets/logo.svg';
import type { PhoneControls } from '../phone/createPhoneControls';
import { AccountSection } from './AccountSection';
import { ClockSection } from './ClockSection';
import { DeviceSection } from './DeviceSection';
import { NotificationSections } from './NotificationSections';
import { PHONE_HEIGHTS, PhoneFrame } from './PhoneFrame';
import { SelectRow } from './rows';
import { ShareSection } from './ShareSection';

const DEFAULT_WIDTH = '390';
const WIDTH_OPTIONS = Object.fromEntries(
  Object.keys(PHONE_HEIGHTS).map(width => [width, width]),
);

function getInitialWidth(): string {
  const width = new URLSearchParams(location.search).get('width') ?? '';
  return Object.hasOwn(PHONE_HEIGHTS, width) ? width : DEFAULT_WIDTH;
}

/** phone is null until the app in the frame has started. */
export function PreviewPage({ phone }: { phone: PhoneControls | null }) {
  const [width, setWidth] = useState(getInitialWidth);

  function changeWidth(nextWidth: string) {
    setWidth(nextWidth);
    history.replaceState(null, '', `?width=${nextWidth}`);
  }

  return (
    <>
      <PhoneFrame phone={phone} width={width} />
      <aside aria-label="Preview controls">
        <header>
          <h1>
            <img alt="" src={logoUrl} /> Tillday preview
          </h1>
          <SelectRow
            label="Phone width"
            onChange={changeWidth}
            options={WIDTH_OPTIONS}
            value={width}
          />
        </header>
        {phone && (
          <>
            <AccountSection phone={phone} />
            <ShareSection phone={phone} />
            <ClockSection phone={phone} />
            <DeviceSection phone={phone} />
            <NotificationSections phone={phone} />
          </>
        )}
      </aside>
    </>
  );
}
