import { StyleSheet } from 'react-native';

import { Button } from '../../components/controls/Button';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { formatCount } from '../../domain/formatCount';
import { SIZES, SPACING } from '../../theme/metrics';

const SECTION_NOUNS = { saves: 'save', places: 'place', collections: 'collection' };

/** The count above a section of results, with the button that expands a shortened section. */
export function LibrarySectionHeader({ heading, isNotDoneOnly, onToggle }) {
  const countText = formatCount(heading.rowCount, SECTION_NOUNS[heading.id]);

  return (
    <SectionHeader
      title={isNotDoneOnly ? `${countText} · Not yet` : countText}
      trailing={
        heading.canExpand && (
          <Button
            variant="label"
            label={heading.isCollapsed ? 'Show all' : 'Show fewer'}
            aria-label={`${heading.isCollapsed ? 'Show all' : 'Show fewer'} ${heading.id}`}
            onPress={() => onToggle(heading.id)}
          />
        )
      }
      style={styles.heading}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: -SPACING.sm, minHeight: SIZES.touchTarget },
});
