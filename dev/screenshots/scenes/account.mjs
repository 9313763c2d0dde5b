import { randomUUID } from 'node:crypto';

import { openProfileRow } from '../navigation.mjs';

async function submitEmail({ fillField, tapControl }, email) {
  await fillField('Email', email);
  await tapControl('Email me a code');
}

/** Leaves one failed and two pending items. */
async function addUnsyncedItems({ page, setConditions }) {
  await setConditions({ isAirplaneMode: true });
  await page.evaluate(() =>
    window.runtime.session.store.getState().account.database.write((batch) => {
      [...batch.tables.items.values()].slice(0, 3).forEach((item, index) => {
        batch.putRow('items', { ...item, syncState: index === 0 ? 'failed' : 'pending' });
      });
    }),
  );
}

export const scenes = [
  {
    name: 'account-sign-in',
    hasNarrowVariant: true,
    prepare: ({ fillField }) => fillField('Email', 'ana@example.com'),
  },
  { name: 'account-sign-in-invalid', prepare: (helpers) => submitEmail(helpers, 'ana@example') },
  {
    name: 'account-sign-in-offline',
    conditions: { isAirplaneMode: true },
    prepare: (helpers) => submitEmail(helpers, 'ana@example.com'),
  },
  {
    name: 'account-code-wrong',
    hasNarrowVariant: true,
    async prepare(helpers) {
      await submitEmail(helpers, `ana.${randomUUID().slice(0, 4)}@example.com`);
      await helpers.fillField('Login code', '481907');
      await helpers.waitForText('4 tries left');
    },
  },
  {
    name: 'account-handle-setup',
    login: 'newcomer',
    hasNarrowVariant: true,
    async prepare({ fillField, waitForText }) {
      await fillField('Display name', 'Ana Ribeiro');
      await fillField('Handle', 'ana_ribeiro');
      await waitForText('is free');
    },
  },
  {
    name: 'account-handle-taken',
    login: 'newcomer',
    async prepare({ fillField, waitForText }) {
      await fillField('Handle', 'Ana_R');
      await waitForText('is taken');
    },
  },
  { name: 'account-new-phone-offline', login: 'ana', conditions: { isAirplaneMode: true } },
  { name: 'account-profile', login: 'ana', prepare: ({ tapControl }) => tapControl('Profile') },
  {
    name: 'account-profile-long',
    login: 'long',
    hasNarrowVariant: true,
    prepare: ({ tapControl }) => tapControl('Profile'),
  },
  {
    name: 'account-edit-profile',
    login: 'ana',
    prepare: (helpers) => openProfileRow(helpers, 'Edit profile'),
  },
  {
    name: 'account-appearance',
    login: 'ana',
    prepare: (helpers) => openProfileRow(helpers, 'Appearance'),
  },
  { name: 'account-about', login: 'ana', prepare: (helpers) => openProfileRow(helpers, 'About') },
  {
    name: 'account-delete',
    login: 'ana',
    prepare: (helpers) => openProfileRow(helpers, 'Delete account'),
  },
  {
    name: 'account-sync-synced',
    login: 'ana',
    prepare: (helpers) => openProfileRow(helpers, 'Sync status'),
  },
  {
    name: 'account-sync-failed',
    login: 'ana',
    async prepare(helpers) {
      await addUnsyncedItems(helpers);
      await openProfileRow(helpers, 'Sync status');
    },
  },
  {
    name: 'account-sync-expired',
    login: 'ana',
    async prepare(helpers) {
      await helpers.page.evaluate(() => window.runtime.backend.signOut());
      await openProfileRow(helpers, 'Sync status');
    },
  },
  {
    name: 'account-sign-out-unsynced',
    login: 'ana',
    async prepare(helpers) {
      await addUnsyncedItems(helpers);
      await openProfileRow(helpers, 'Sign out');
    },
  },
];
