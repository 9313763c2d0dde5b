import { describeError } from './errors';

function describeWrongCode(attemptsLeft) {
  if (attemptsLeft === 0) return 'That code isn’t right, and it was the last try. Send a new one.';
  return `That code isn’t right. ${attemptsLeft} ${attemptsLeft === 1 ? 'try' : 'tries'} left.`;
}

/** Returns the sentence for a failure to request or to verify a login code. */
export function describeLoginError(error) {
  switch (error.details?.reason) {
    case 'wrong-code':
      return describeWrongCode(error.details.attemptsLeft);
    case 'code-void':
      return 'That code no longer works. Send a new one.';
    case 'mail-failed':
      return 'We couldn’t send the email just now. Check the address and try again.';
    default:
      return describeError(error);
  }
}
