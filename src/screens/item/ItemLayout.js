import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ItemHeading } from './ItemHeading';
import { ItemHero } from './ItemHero';
import { ActionMenu } from '../../components/ActionMenu';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TopBar } from '../../components/TopBar';
import { formatItemShareText } from '../../domain/itemText';
import { useAction } from '../../hooks/useAction';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';
import { useDevice } from '../../hooks/useRuntime';
import { useStyles } from '../../theme/useStyles';

const HERO_HEIGHT_RATIO = 0.39;
const PHOTO_HERO_HEIGHT_RATIO = 0.56;

/** What every Item detail shows: hero, heading and comment, then `children`, under a floating bar. */
export function ItemLayout({ item, hasCredit, menuActions, footer, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [barHeight, handleBarLayout] = useLayoutHeight();
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const heroHeight = Math.round(
    windowHeight * (item.kind === 'photo' ? PHOTO_HERO_HEIGHT_RATIO : HERO_HEIGHT_RATIO),
  );

  function handleScroll({ nativeEvent }) {
    setIsHeroHidden(nativeEvent.contentOffset.y > heroHeight - barHeight);
  }

  const header = (
    <View
      onLayout={handleBarLayout}
      style={[styles.bar, { paddingTop: insets.top }, isHeroHidden && styles.opaqueBar]}
    >
      <ItemTopBar item={item} isOverHero={!isHeroHidden} menuActions={menuActions} />
    </View>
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
      <ItemHero item={item} height={heroHeight} />
      <View style={styles.body}>
        <ItemHeading item={item} hasCredit={hasCredit} />
        {item.comment && (
          <AppText variant="bodyLarge" selectable>
            {item.comment}
          </AppText>
        )}
        {children}
      </View>
    </ScrollScreen>
  );
}

function ItemTopBar({ item, isOverHero, menuActions }) {
  const { shares } = useDevice();
  const isFocused = useIsFocused();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [shareItem] = useAction(() => shares.shareText(formatItemShareText(item)));
  const variant = isOverHero ? 'overImage' : 'outline';

  return (
    <>
      {isFocused && isOverHero && <StatusBar style="light" />}
      <TopBar
        isOverImage={isOverHero}
        title={isOverHero ? null : item.title}
        trailing={
          <>
            <IconButton variant={variant} icon="share-outline" label="Share" onPress={shareItem} />
            <IconButton
              variant={variant}
              icon="ellipsis-horizontal"
              label="More"
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
        style={{ position: 'relative', top: 0 }}
      />
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={item.title}
        actions={menuActions}
      />
    </>
  );
}

function createStyles({ colors, spacing }) {
  return {
    bar: { left: 0, pointerEvents: 'box-none', position: 'absolute', right: 0, top: 0, zIndex: 1 },
    opaqueBar: { backgroundColor: colors.background, pointerEvents: 'auto' },
    body: { gap: spacing.lg, marginTop: -spacing.sm, paddingHorizontal: spacing.screen },
  };
}
