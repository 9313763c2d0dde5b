import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemHeading } from './ItemHeading';
import { ItemHero, useItemHeroHeight } from './ItemHero';
import { HeroTopBar } from '../../components/layout/HeroTopBar';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ActionMenu } from '../../components/overlays/ActionMenu';
import { AppText } from '../../components/text/AppText';
import { formatItemShareText } from '../../domain/itemText';
import { useAction } from '../../hooks/useAction';
import { useHeroScroll } from '../../hooks/useHeroScroll';
import { useDevice } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';

/** What every Item detail shows: hero, heading and comment, then `children`, under a floating bar. */
export function ItemLayout({ item, hasCredit, menuActions, footer, children }) {
  const { shares } = useDevice();
  const { topBarProps, handleScroll } = useHeroScroll(useItemHeroHeight(item));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [shareItem] = useAction(() => shares.shareText(formatItemShareText(item)));

  const header = (
    <HeroTopBar
      title={item.title}
      {...topBarProps}
      actions={[
        { icon: 'share-outline', label: 'Share', onPress: shareItem },
        { icon: 'ellipsis-horizontal', label: 'More', onPress: () => setIsMenuOpen(true) },
      ]}
    />
  );

  return (
    <ScrollScreen
      edges={[]}
      isPadded={false}
      header={header}
      footer={footer}
      onScroll={handleScroll}
      scrollEventThrottle={32}
    >
      <ItemHero item={item} />
      <View style={styles.body}>
        <ItemHeading item={item} hasCredit={hasCredit} />
        {Boolean(item.comment) && (
          <AppText variant="bodyLarge" selectable>
            {item.comment}
          </AppText>
        )}
        {children}
      </View>
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={item.title}
        actions={menuActions}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.lg, marginTop: -SPACING.sm, paddingHorizontal: SPACING.screen },
});
