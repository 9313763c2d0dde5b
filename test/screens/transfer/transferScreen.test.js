import { act, fireEvent, screen } from '@testing-library/react-native';

import { AccountContext } from '../../../src/hooks/useAccount';
import { TransferScreen } from '../../../src/screens/transfer/TransferScreen';
import { selectImports } from '../../../src/store/importHistory';
import { saveItems } from '../../../src/store/items';
import { createPocketFile, createTextFile, readFixture } from '../../support/importFiles';
import { listRows } from '../../support/localRows';
import { openOfflineAccount } from '../../support/offlineAccount';
import { renderComponent } from '../../support/renderComponent';
import { exportFile, importFile } from '../../support/transfer';

const FILM_FIELDS = { kind: 'film', title: 'The Long Tide' };

let account;

beforeEach(async () => {
  account = await openOfflineAccount();
});

function renderScreen(params) {
  return renderComponent(
    <AccountContext value={account}>
      <TransferScreen route={{ params }} />
    </AccountContext>,
  );
}

async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

async function chooseFile(file) {
  const view = await renderScreen();
  account.device.files.pickedFile = file;
  await pressControl('Choose a file');
  return view;
}

async function confirmImport() {
  await pressControl(/^Import \d/);
  await screen.findByText('All moved in.');
}

async function startExport() {
  await renderScreen({ direction: 'export' });
  await pressControl('Export everything');
}

describe('import', () => {
  test('previews the kinds and collections before anything is saved', async () => {
    await chooseFile(readFixture('bookmarks.html'));

    expect(await screen.findByLabelText('3 links')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 film')).toBeOnTheScreen();
    expect(screen.getByText('Sailing')).toBeOnTheScreen();
    expect(listRows(account, 'items')).toEqual([]);
  });

  test('lists a skipped row with its reason in the summary', async () => {
    await chooseFile(readFixture('bookmarks.html'));

    await confirmImport();

    expect(await screen.findByText('Most Visited')).toBeOnTheScreen();
    expect(screen.getByText('Its link isn’t a web address.')).toBeOnTheScreen();
  });

  test('imports once on a double tap', async () => {
    await chooseFile(readFixture('pocket.csv'));
    const button = await screen.findByRole('button', { name: 'Import 3 saves' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByText('All moved in.');

    expect(selectImports(account.database.getTables())).toMatchObject([{ itemCount: 3 }]);
  });

  test('leaves out the collections when their switch is off', async () => {
    await chooseFile(readFixture('pocket.csv'));

    await pressControl('Keep lists as collections', 'switch');
    await confirmImport();

    expect(listRows(account, 'collections')).toEqual([]);
  });

  test('shares a Findling export’s saves again when its switch is on', async () => {
    const oldAccount = await openOfflineAccount({ userId: 'old' });
    await saveItems(oldAccount, [FILM_FIELDS]);
    await chooseFile(await exportFile(oldAccount));

    await pressControl('Restore who sees what', 'switch');
    await confirmImport();

    expect(listRows(account, 'items')).toMatchObject([{ isPrivate: false }]);
  });

  test('says so when everything is already saved', async () => {
    await importFile(account, readFixture('pocket.csv'));

    await chooseFile(readFixture('pocket.csv'));

    expect(
      await screen.findByText('You already have the 3 saves in “pocket.csv”.'),
    ).toBeOnTheScreen();
  });

  test('explains an unknown file', async () => {
    await chooseFile(createTextFile('shopping.txt', 'Milk'));

    expect(await screen.findByText(/“shopping.txt” isn’t an export/)).toBeOnTheScreen();
  });

  test('asks which way an ambiguous date is meant', async () => {
    await chooseFile(
      createTextFile('links.csv', 'Title,URL,Date\nTides,https://example.com,01/02/2024'),
    );

    await pressControl('1 February 2024');
    await confirmImport();

    expect(new Date(listRows(account, 'items')[0].createdAt)).toEqual(new Date('2024-02-01T00:00'));
  });

  test('can be tried again after the disk was full', async () => {
    await chooseFile(readFixture('pocket.csv'));
    account.device.storage.setDiskFull(true);
    await pressControl('Import 3 saves');
    await screen.findByText(/Free some space/);
    account.device.storage.setDiskFull(false);

    await pressControl('Try again');
    await confirmImport();

    expect(listRows(account, 'items')).toHaveLength(3);
  });

  test('says how to finish an import that was stopped', async () => {
    await chooseFile(createPocketFile(10));
    fireEvent.press(await screen.findByRole('button', { name: 'Import 10 saves' }));

    fireEvent.press(screen.getByRole('button', { name: 'Stop' }));

    expect(await screen.findByText(/Choose “pocket.csv” again to finish/)).toBeOnTheScreen();
  });

  test('undoes an earlier import from the start page', async () => {
    await importFile(account, readFixture('pocket.csv'));
    await renderScreen();

    await pressControl('Undo the import of pocket.csv');
    await pressControl('Undo import');
    await screen.findByText('Import undone');

    expect(listRows(account, 'items')).toEqual([]);
  });

  test('goes back from the preview to the start page', async () => {
    const { navigation } = await chooseFile(readFixture('pocket.csv'));
    await screen.findByRole('button', { name: 'Import 3 saves' });

    act(() => navigation.goBack());

    expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('opens the share sheet with one ZIP', async () => {
    await saveItems(account, [FILM_FIELDS]);

    await startExport();
    await screen.findByText('All packed.');

    expect(account.device.files.sharedFiles).toMatchObject([{ mimeType: 'application/zip' }]);
  });

  test('names a missing photo before offering the file', async () => {
    await saveItems(account, [
      { kind: 'photo', title: 'Tiles', localImagePath: 'photos/gone.jpg' },
    ]);

    await startExport();

    expect(await screen.findByText('Tiles')).toBeOnTheScreen();
    expect(account.device.files.sharedFiles).toEqual([]);
  });

  test('is disabled for an empty library', async () => {
    await renderScreen();

    await pressControl('Export', 'tab');

    expect(screen.getByRole('button', { name: 'Export everything' })).toBeDisabled();
  });
});
