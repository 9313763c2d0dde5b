import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { Stamp } from '../../components/graphics/Stamp';
import { CreditHandle, useCreditName } from '../../components/items/CreditHandle';
import { PersonAvatar } from '../../components/people/PersonAvatar';
import { AppText } from '../../components/text/AppText';
import { Headline } from '../../components/text/Headline';
import { formatRelativeDay, formatShortDate } from '../../domain/timeLabels';
import { useAccount, useTables } from '../../hooks/useAccount';
import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { selectPerson } from '../../store/selectors';
import { KIND_LABELS } from '../../theme/kinds';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const STAMP_SIZE = 96;
const HEADLINE_MAX_LENGTH = 32;
const SUBHEADLINE_MAX_LENGTH = 64;
const SIDE_STAMP_MIN_WINDOW_WIDTH = 360;

function selectTitleVariant(title) {
  if (title.length <= HEADLINE_MAX_LENGTH) return 'headline';
  return title.length <= SUBHEADLINE_MAX_LENGTH ? 'subheadline' : 'section';
}

/** The kind, the title and, with `hasCredit`, the first finder's line and stamp. */
export function ItemHeading({ item, hasCredit }) {
  const { width, fontScale } = useWindowDimensions();
  const distanceLabel = useDistanceLabel(item);
  const titleVariant = selectTitleVariant(item.title);
  const isStampBesideTitle =
    titleVariant === 'headline' && width / fontScale >= SIDE_STAMP_MIN_WINDOW_WIDTH;

  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <AppText variant="label">
          {KIND_LABELS[item.kind]} ·{' '}
          {distanceLabel ? `${distanceLabel} away` : `Saved ${formatRelativeDay(item.createdAt)}`}
        </AppText>
        <Headline variant={titleVariant} selectable>
          {item.title}
        </Headline>
        {hasCredit && <CreditLine item={item} />}
      </View>
      {hasCredit && <CreditStamp item={item} style={!isStampBesideTitle && styles.raisedStamp} />}
    </View>
  );
}

function useFirstFinder(item) {
  return useTables((tables) => selectPerson(tables, item.originUserId));
}

function CreditLine({ item }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const firstFinder = useFirstFinder(item);
  const creditName = useCreditName(item);

  const text = (
    <AppText tone="secondary">
      First found by <CreditHandle item={item} weight="semibold" />
    </AppText>
  );

  if (!firstFinder || firstFinder.id === userId) return text;
  return (
    <Touchable
      role="link"
      label={`First found by ${creditName}`}
      onPress={() => navigation.navigate('PersonProfile', { userId: firstFinder.id })}
      style={styles.creditTarget}
    >
      {text}
    </Touchable>
  );
}

function CreditStamp({ item, style }) {
  const { colors } = useTheme();
  const firstFinder = useFirstFinder(item);

  return (
    <Stamp
      text={`First found · ${formatShortDate(item.originCreatedAt ?? item.createdAt)}`}
      size={STAMP_SIZE}
      tone="accent"
      rotationDegrees={-12}
      style={[styles.stamp, { backgroundColor: colors.background }, style]}
    >
      {firstFinder && <PersonAvatar person={firstFinder} size={40} />}
    </Stamp>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1, gap: 6, paddingTop: SPACING.xs },
  // The negative margin lets the 44 pt target overlap its neighbours.
  creditTarget: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginVertical: -11,
    paddingVertical: 11,
  },
  stamp: { borderRadius: STAMP_SIZE / 2 },
  raisedStamp: { position: 'absolute', right: 0, top: -STAMP_SIZE },
});
