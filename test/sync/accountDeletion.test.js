import { BackendError } from '../../src/domain/errors';
import { createSecondPhone, createSignedInPhone, waitForRow } from '../support/phones';
import { waitUntil } from '../support/waitUntil';

async function expectErasureAfterSync(phone) {
  await phone.account?.sync.syncNow();
  await waitUntil(() => phone.device.storage.valuesByKey.size === 0);
  expect(await phone.device.sessionStorage.readSession()).toBeNull();
}

test('an account that was deleted on another phone is erased at the next sync', async () => {
  const phone = await createSignedInPhone();
  const otherPhone = await createSecondPhone(phone.user);
  await waitForRow(otherPhone, 'profile', phone.user.userId);

  await otherPhone.runtime.session.deleteAccount();

  await expectErasureAfterSync(phone);
});

test('a deletion whose reply was lost is finished at the next sync', async () => {
  const phone = await createSignedInPhone();
  phone.link.interceptRequest = async ({ methodName, sendRequest }) => {
    const result = await sendRequest();
    if (methodName === 'deleteAccount') throw new BackendError('unreachable');
    return result;
  };

  await expect(phone.runtime.session.deleteAccount()).rejects.toThrow(BackendError);

  await expectErasureAfterSync(phone);
});
