import { selectValue } from './values';

const DEFAULT_PREFERENCES = {
  appearance: 'system',
  libraryLayout: 'list',
  shouldNotifySaves: true,
  shouldNotifyNotes: true,
  shouldNotifyReplies: true,
};

export function selectPreference(deviceTables, name) {
  return selectValue(deviceTables, name) ?? DEFAULT_PREFERENCES[name];
}
