import { StyleSheet } from 'react-native';

import { Icon } from '../../components/graphics/Icon';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TopBar } from '../../components/layout/TopBar';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useOperatorLinks } from '../../hooks/useOperatorLinks';
import { useRuntime } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';

const CREDITS = [
  { title: 'Natural Earth', subtitle: 'Coasts, borders, rivers and lakes · Public domain' },
  { title: 'GeoNames', subtitle: 'City names · CC BY 4.0' },
  { title: 'Leaflet', subtitle: 'The map on Android · BSD 2-Clause' },
  { title: 'Geist', subtitle: 'Typefaces · SIL Open Font License' },
  { title: 'Ionicons', subtitle: 'Icons · MIT' },
];

export function AboutScreen() {
  const { config } = useRuntime();
  const operatorLinks = useOperatorLinks();

  return (
    <ScrollScreen header={<TopBar />} contentStyle={styles.content}>
      <ScreenIntro
        label={`Version ${config.appVersion}`}
        title="About Findling."
        accent="Findling."
      >
        A place to keep what you find, and to see what the people you trust have found.
      </ScreenIntro>
      <ListGroup title="The small print">
        {operatorLinks.map(({ label, icon, onPress }) => (
          <ListRow
            key={label}
            role="link"
            title={label}
            icon={icon}
            onPress={onPress}
            hasChevron={false}
            trailing={<Icon name="open-outline" size={16} tone="muted" />}
          />
        ))}
      </ListGroup>
      <ListGroup title="Credits">
        {CREDITS.map((credit) => (
          <ListRow key={credit.title} {...credit} />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.md },
});
