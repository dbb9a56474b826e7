import axios from 'axios';
import { useStore } from 'zustand';

import type { PhoneControls } from '../phone/createPhoneControls';
import { AsyncButton } from './AsyncButton';
import { OutputRow } from './rows';
import { Section } from './Section';
import { usePolledValue } from './usePolledValue';

async function fetchLastCodeText(): Promise<string> {
  try {
    const { data } = await axios.get<{ code: string } | null>(
      `${import.meta.env.API_URL}/dev/last-code`,
    );
    return data?.code ?? 'None yet';
  } catch {
    return 'Server unreachable';
  }
}

export function AccountSection({ phone }: { phone: PhoneControls }) {
  const lastCodeText = usePolledValue(fetchLastCodeText);
  const { account } = useStore(phone.sessionStore);

  return (
    <Section title="Account">
      <OutputRow label="Last sign-in code">{lastCodeText}</OutputRow>
      <AsyncButton
        action={account ? () => phone.loadSampleData(account.userId) : null}
        label="Load sample data"
      />
    </Section>
  );
}
