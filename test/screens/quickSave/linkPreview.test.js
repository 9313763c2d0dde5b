import { openQuickSave } from '../../support/quickSave';
import { listImageUris } from '../../support/screenHelpers';
import { waitUntil } from '../../support/waitUntil';

const PAGE_URL = 'https://cinema.example/programme/1995';
const METADATA = { kind: 'film', title: 'Heat', imageUrl: 'https://cinema.example/heat.jpg' };

async function enterLink({ phone, app }) {
  phone.linkMetadataByUrl.set(PAGE_URL, METADATA);
  await app.enterText('Link or text', PAGE_URL);
  await waitUntil(() => listImageUris(app).length > 0);
}

describe('the preview of a link', () => {
  test('shows the image of the page', async () => {
    const { phone, app } = await openQuickSave();

    await enterLink({ phone, app });

    expect(listImageUris(app)).toEqual([METADATA.imageUrl]);
  });

  test('selects the kind of the page', async () => {
    const { phone, app } = await openQuickSave();

    await enterLink({ phone, app });

    expect(app.getByRole('radio', { name: 'Film' })).toBeChecked();
  });

  test('keeps a title that the user typed', async () => {
    const { phone, app } = await openQuickSave();
    await app.enterText('Title', 'For Friday');

    await enterLink({ phone, app });

    expect(app.getByLabelText('Title')).toHaveDisplayValue('For Friday');
  });

  test('is removed with the link', async () => {
    const { phone, app } = await openQuickSave();
    await enterLink({ phone, app });

    await app.enterText('Link or text', 'Ask Noor');

    expect(listImageUris(app)).toEqual([]);
  });
});
