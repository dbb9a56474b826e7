// Catches typing mistakes only; the server validates the address. "you@example.com"
const EMAIL_ADDRESS = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const MAX_EMAIL_LENGTH = 254;

/** Returns the trimmed, lowercase address, or null when text is not an address. */
export function parseEmailAddress(text: string): string | null {
  const email = text.normalize('NFKC').trim().toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_ADDRESS.test(email)
    ? email
    : null;
}
