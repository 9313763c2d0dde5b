import { createUniqueName } from './phones';
import { readLoginCode } from '../../dev/backend/inbox';

export function createUniqueEmail(domain = 'example.com') {
  return `${createUniqueName('user')}@${domain}`;
}

export async function submitEmail(app, email) {
  await app.enterText('Email', email);
  await app.pressButton('Email me a code');
}

/** Waits for the code screen, then types the code that arrived by SMTP. */
export async function enterMailedCode(app, email) {
  await app.findByLabelText('Login code');
  await app.enterText('Login code', readLoginCode(email));
}

export async function signInThroughScreens(app, email = createUniqueEmail()) {
  await submitEmail(app, email);
  await enterMailedCode(app, email);
}

export async function submitHandle(app, handle) {
  await app.enterText('Handle', handle);
  await app.enterText('Display name', 'Ana Ribeiro');
  await app.pressButton('Start saving');
}
