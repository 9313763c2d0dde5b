import { randomUUID } from 'node:crypto';

async function submitEmail({ fillField, tapControl }, email) {
  await fillField('Email', email);
  await tapControl('Email me a code');
}

async function openProfileRow({ tapControl }, rowName) {
  await tapControl('Profile');
  await tapControl(rowName);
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
    isNarrowToo: true,
    prepare: ({ fillField }) => fillField('Email', 'ana@example.com'),
  },
  { name: 'account-sign-in-invalid', prepare: (scene) => submitEmail(scene, 'ana@example') },
  {
    name: 'account-sign-in-offline',
    conditions: { isAirplaneMode: true },
    prepare: (scene) => submitEmail(scene, 'ana@example.com'),
  },
  {
    name: 'account-code-wrong',
    isNarrowToo: true,
    async prepare(scene) {
      await submitEmail(scene, `ana.${randomUUID().slice(0, 4)}@example.com`);
      await scene.fillField('Login code', '481907');
      await scene.waitForText('4 tries left');
    },
  },
  {
    name: 'account-handle-setup',
    login: 'newcomer',
    isNarrowToo: true,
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
    isNarrowToo: true,
    prepare: ({ tapControl }) => tapControl('Profile'),
  },
  {
    name: 'account-edit-profile',
    login: 'ana',
    prepare: (scene) => openProfileRow(scene, 'Edit profile'),
  },
  {
    name: 'account-appearance',
    login: 'ana',
    prepare: (scene) => openProfileRow(scene, 'Appearance'),
  },
  { name: 'account-about', login: 'ana', prepare: (scene) => openProfileRow(scene, 'About') },
  {
    name: 'account-delete',
    login: 'ana',
    prepare: (scene) => openProfileRow(scene, 'Delete account'),
  },
  {
    name: 'account-sync-synced',
    login: 'ana',
    prepare: (scene) => openProfileRow(scene, 'Sync status'),
  },
  {
    name: 'account-sync-failed',
    login: 'ana',
    async prepare(scene) {
      await addUnsyncedItems(scene);
      await openProfileRow(scene, 'Sync status');
    },
  },
  {
    name: 'account-sync-expired',
    login: 'ana',
    async prepare(scene) {
      await scene.page.evaluate(() => window.runtime.backend.signOut());
      await openProfileRow(scene, 'Sync status');
    },
  },
  {
    name: 'account-sign-out-unsynced',
    login: 'ana',
    async prepare(scene) {
      await addUnsyncedItems(scene);
      await openProfileRow(scene, 'Sign out');
    },
  },
];
