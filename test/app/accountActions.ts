import type { FakeAdapters } from '../fakes/createFakeAdapters';
import { fillField, pressButton, selectTab } from './userActions';

export async function requestSignInCode(email = 'user@example.com') {
  await pressButton('Continue with e-mail');
  await fillField('E-mail address', email);
  await pressButton('Send code');
}

export async function enterLastCode({ authServer }: FakeAdapters) {
  await fillField('6-digit code', authServer.getLastCode()!);
}

export async function signIn(adapters: FakeAdapters, email?: string) {
  await requestSignInCode(email);
  await enterLastCode(adapters);
}

export async function signOut(): Promise<void> {
  await selectTab('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out');
}

export async function openAccountDeletion(): Promise<void> {
  await selectTab('Settings');
  await pressButton('Delete account');
}

export async function deleteAccount(): Promise<void> {
  await openAccountDeletion();
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete account');
}
