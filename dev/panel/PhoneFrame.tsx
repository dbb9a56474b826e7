import { useStore } from 'zustand';

import type { PhoneControls } from '../phone/createPhoneControls';

/** Points, keyed by the phone's width. */
export const PHONE_HEIGHTS: Record<string, number> = {
  320: 693,
  390: 844,
  430: 932,
};

function BackgroundOverlay({ phone }: { phone: PhoneControls }) {
  const { isForeground } = useStore(phone.processStore);
  return isForeground ? null : (
    <button
      className="background-overlay"
      onClick={() => phone.setForeground(true)}
    >
      Tillday is in the background. Change a setting in the panel, or select
      here to open it.
    </button>
  );
}

interface PhoneFrameProps {
  phone: PhoneControls | null;
  width: string;
}

/** The iframe confines the app's modals and window dimensions to the phone. */
export function PhoneFrame({ phone, width }: PhoneFrameProps) {
  return (
    <main className="phone">
      <iframe
        height={PHONE_HEIGHTS[width]}
        name="phone"
        src="/phone.html"
        title="Phone"
        width={width}
      />
      {phone && <BackgroundOverlay phone={phone} />}
    </main>
  );
}
