export type SignInMethod = 'apple' | 'email';

export interface Account {
  userId: string;
  email: string | null;
  signInMethod: SignInMethod;
}
