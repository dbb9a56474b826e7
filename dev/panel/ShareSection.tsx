import { useState } from 'react';

import type { PhoneControls } from '../phone/createPhoneControls';
import { AsyncButton } from './AsyncButton';
import { Section } from './Section';

export function ShareSection({ phone }: { phone: PhoneControls }) {
  const [text, setText] = useState('');

  function shareFiles(input: HTMLInputElement) {
    phone.shareFiles([...(input.files ?? [])]);
    // Without a reset, choosing the same file again fires no change event.
    input.value = '';
  }

  function shareText() {
    phone.shareText(text);
    setText('');
  }

  return (
    <Section title="Share to Tillday">
      <div className="actions">
        <AsyncButton
          action={phone.shareSampleCoupon}
          label="Share a sample coupon"
        />
        <label className="file-button">
          Share files
          <input
            multiple
            onChange={event => shareFiles(event.target)}
            type="file"
          />
        </label>
      </div>
      <div className="row">
        <textarea
          aria-label="Text to share"
          onChange={event => setText(event.target.value)}
          placeholder="A coupon message"
          value={text}
        />
        <button disabled={text === ''} onClick={shareText}>
          Share text
        </button>
      </div>
    </Section>
  );
}
