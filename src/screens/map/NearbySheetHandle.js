import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { SHEET_GRABBER_HEIGHT, SheetGrabber } from '../../components/overlays/SheetGrabber';
import { AppText } from '../../components/text/AppText';
import { FontScaleLimit } from '../../components/text/FontScaleLimit';
import { Headline } from '../../components/text/Headline';
import { SIZES, SPACING } from '../../theme/metrics';

const HEADER_OVERLAP_POINTS = SPACING.sm;

export const HANDLE_HEIGHT = SHEET_GRABBER_HEIGHT + SIZES.touchTarget - HEADER_OVERLAP_POINTS;

/** The props of the header, or null without one. The library passes no props of ours to a handle. */
export const NearbyHeaderContext = createContext(null);

/** The header is part of the handle, because a drag on the content first unwinds the list's offset. */
export function NearbySheetHandle() {
  const headerProps = useContext(NearbyHeaderContext);
  return (
    <FontScaleLimit>
      <SheetGrabber />
      {headerProps && <NearbyHeader {...headerProps} />}
    </FontScaleLimit>
  );
}

/** A button, so that the sheet can be opened without dragging. */
function NearbyHeader({ subject, summary, isExpanded, onPress }) {
  const title = `Near ${subject}`;
  return (
    <Touchable
      label={`${title}, ${summary}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.header}
    >
      <Headline variant="section" accent={subject}>
        {title}
      </Headline>
      <AppText variant="label" style={styles.summary}>
        {summary}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    marginTop: -HEADER_OVERLAP_POINTS,
    paddingHorizontal: SPACING.screen,
  },
  summary: { flex: 1, textAlign: 'right' },
});
