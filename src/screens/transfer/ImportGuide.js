import { ImportHistory } from './ImportHistory';
import { Thumbnail } from '../../components/graphics/Thumbnail';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { AppText } from '../../components/text/AppText';
import { formatCount } from '../../domain/formatCount';
import { IMPORT_MAX_ROWS, IMPORT_MAX_TEXT_BYTES, MEGABYTE } from '../../domain/import/limits';

const SOURCES = [
  {
    name: 'Google Maps',
    kind: 'place',
    steps: 'At takeout.google.com, tick Saved and Maps (your places).',
  },
  { name: 'Letterboxd', kind: 'film', steps: 'Settings › Data › Export your data' },
  { name: 'Goodreads', kind: 'book', steps: 'My Books › Import and export' },
  { name: 'Spotify', kind: 'song', steps: 'Export your playlists at exportify.app.' },
  { name: 'Browser bookmarks', kind: 'link', steps: 'Bookmark manager › Export as HTML' },
  { name: 'IMDb', kind: 'film', steps: 'Open a list or your ratings, then Export.' },
  { name: 'Mapstr', kind: 'restaurant', steps: 'Settings › Export my data' },
  { name: 'Raindrop', kind: 'link', steps: 'Settings › Backups, as CSV or HTML' },
  { name: 'Pocket', kind: 'link', steps: 'Use the export you got before it closed.' },
  { name: 'Findling', kind: 'photo', steps: 'Use the ZIP from Export, photos and all.' },
];

export function ImportGuide({ onUndo }) {
  return (
    <>
      <AppText tone="secondary">
        Choose another app’s export, or a ZIP of them. You see a preview first, and everything
        arrives private.
      </AppText>
      <ImportHistory onUndo={onUndo} />
      <ListGroup title="Where to get your file">
        {SOURCES.map(({ name, kind, steps }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={steps}
            leading={<Thumbnail id={name} kind={kind} size={40} iconSize={18} />}
          />
        ))}
      </ListGroup>
      <AppText variant="label" isCentered>
        Up to {formatCount(IMPORT_MAX_ROWS, 'row')} · {IMPORT_MAX_TEXT_BYTES / MEGABYTE} MB of text
      </AppText>
    </>
  );
}
