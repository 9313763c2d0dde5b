import { View } from 'react-native';

import { LIBRARY_KINDS } from '../../../functions/shared/kinds';
import { Chip } from '../../components/controls/Chip';
import { ChipRow } from '../../components/controls/ChipRow';
import { IconButton } from '../../components/controls/IconButton';
import { SearchField } from '../../components/forms/SearchField';
import { FontScaleLimit } from '../../components/text/FontScaleLimit';
import { DONE_LABELS } from '../../domain/itemText';
import { hasSearchQuery } from '../../domain/library';
import { useAction } from '../../hooks/useAction';
import { usePreference } from '../../hooks/usePreference';
import { KIND_LABELS } from '../../theme/kinds';
import { useStyles } from '../../theme/useStyles';

const CHIP_KINDS = [null, ...LIBRARY_KINDS];

/** The search field, the layout button and the chips. `onChange` receives the changed fields. */
export function LibraryFilters({ filter, onChange }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.filters}>
      <View style={styles.searchRow}>
        <SearchField
          label="Search your saves"
          value={filter.query}
          onChangeText={(query) => onChange({ query })}
          style={styles.searchField}
        />
        {!hasSearchQuery(filter) && <LayoutButton />}
      </View>
      <FontScaleLimit>
        <FilterChips filter={filter} onChange={onChange} />
      </FontScaleLimit>
    </View>
  );
}

function FilterChips({ filter, onChange }) {
  const doneLabel = DONE_LABELS[filter.kind];
  // At the end of the row the chip is outside the viewport, so it follows the selected kind.
  const notDoneIndex = doneLabel ? CHIP_KINDS.indexOf(filter.kind) + 1 : CHIP_KINDS.length;
  const chips = CHIP_KINDS.map((kind) => (
    <Chip
      key={kind}
      role="radio"
      label={kind ? KIND_LABELS[kind] : 'All'}
      isSelected={kind === filter.kind}
      onPress={() => onChange({ kind })}
    />
  ));
  const notDoneChip = (
    <Chip
      key="notDone"
      role="checkbox"
      label={doneLabel ? `Not ${doneLabel.toLowerCase()}` : 'Not yet'}
      accessibilityHint="Shows only what you haven’t watched, read or listened to"
      isSelected={filter.isNotDoneOnly}
      onPress={() => onChange({ isNotDoneOnly: !filter.isNotDoneOnly })}
    />
  );
  chips.splice(notDoneIndex, 0, notDoneChip);

  return <ChipRow label="Filters">{chips}</ChipRow>;
}

function LayoutButton() {
  const [layout, setLayout] = usePreference('libraryLayout');
  const nextLayout = layout === 'grid' ? 'list' : 'grid';
  const [switchLayout] = useAction(() => setLayout(nextLayout));

  return (
    <IconButton
      icon={`${nextLayout}-outline`}
      label={`Show as ${nextLayout}`}
      onPress={switchLayout}
    />
  );
}

function createStyles({ spacing }) {
  return {
    filters: { gap: 7, paddingHorizontal: spacing.screen },
    searchRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
    searchField: { flex: 1 },
  };
}
