import { press, type } from './actions';

// Runs of steps that the tests of several features take.

export async function signIn(identifier: string, password: string): Promise<void> {
  await type('E-mail or phone number', identifier);
  await type('Password', password);
  await press('Sign in');
}

export async function signOut(): Promise<void> {
  await press('Account');
  await press('Sign out');
}

/** From Patient Detail. */
export async function startAction(name: string): Promise<void> {
  await press('Actions');
  await press(name);
}

/** From Account or Consent. The first press opens the screen, and the second is its button. */
export async function requestDeletion(): Promise<void> {
  await press('Request data deletion');
  await press('Request data deletion');
  await press('Yes, delete my data');
}
