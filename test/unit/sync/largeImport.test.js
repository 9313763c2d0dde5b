import { Timestamp } from 'firebase-admin/firestore';

import { buildFeedRow } from '../../../functions/src/feed/feedRows';
import { createPocketFile } from '../../support/importFiles';
import { createMemoryPhone } from '../../support/memoryPhones';
import { importFile } from '../../support/transfer';

const ROW_COUNT = 2000;

test('an import of 2,000 rows yields no feed row, from which notifications come', async () => {
  const phone = await createMemoryPhone();

  await importFile(phone.account, createPocketFile(ROW_COUNT));
  await phone.account.sync.syncNow();
  await phone.close();

  const feedRows = phone.server
    .listRows('items')
    .map((item) =>
      buildFeedRow({ type: 'save', refId: item.id }, { ...item, serverCreatedAt: Timestamp.now() }),
    );
  expect(feedRows).toEqual(Array(ROW_COUNT).fill(null));
});
