import { Platform, View } from 'react-native';

import { useStyles } from '../../theme/useStyles';
import { IconButton } from '../controls/IconButton';
import { TabList } from '../controls/TabList';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../graphics/Icon';
import { UnreadDot } from '../status/UnreadDot';
import { AppText } from '../text/AppText';

// The tabs may reach into the margin above the iOS home indicator, but not under Android's buttons.
const INSET_OVERLAP_POINTS = Platform.OS === 'android' ? 0 : 8;

const TAB_ICONS = {
  Library: 'bookmark-outline',
  Map: 'map-outline',
  Circle: 'people-outline',
  Profile: 'person-outline',
};

/** The `tabBar` of the bottom tab navigator, with the Quick save button in the middle. */
export function TabBar({ state, descriptors, navigation, insets, onAddPress }) {
  const styles = useStyles(createStyles);

  function selectTab(route, isFocused) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  const tabs = state.routes.map((route, index) => (
    <Tab
      key={route.key}
      name={route.name}
      isFocused={index === state.index}
      hasUnread={Boolean(descriptors[route.key].options.tabBarBadge)}
      onPress={() => selectTab(route, index === state.index)}
    />
  ));
  const middleIndex = Math.ceil(tabs.length / 2);

  return (
    <TabList
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - INSET_OVERLAP_POINTS, 0) }]}
    >
      {tabs.slice(0, middleIndex)}
      <View style={styles.addSlot}>
        <IconButton
          variant="accent"
          icon="add"
          iconSize={28}
          label="Quick save"
          onPress={() => onAddPress()}
          style={styles.addButton}
        />
      </View>
      {tabs.slice(middleIndex)}
    </TabList>
  );
}

// A tab has no room for large text, so iOS shows its name in the large content viewer instead.
function Tab({ name, isFocused, hasUnread, onPress }) {
  const styles = useStyles(createStyles);
  const tone = isFocused ? 'primary' : 'muted';

  return (
    <Touchable
      role="tab"
      label={name}
      aria-selected={isFocused}
      aria-valuetext={hasUnread ? 'Unread' : undefined}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.icon}>
        <Icon name={TAB_ICONS[name]} size={23} tone={tone} />
        {hasUnread && <UnreadDot style={styles.unreadDot} />}
      </View>
      <AppText
        variant="label"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.name}
      >
        {name}
      </AppText>
      {isFocused && <View style={styles.focusDot} />}
    </Touchable>
  );
}

function createStyles({ colors, radii, sizes, spacing }) {
  return {
    bar: {
      backgroundColor: colors.background,
      borderTopColor: colors.border,
      borderTopWidth: sizes.hairline,
      flexDirection: 'row',
      paddingHorizontal: 10,
    },
    tab: { alignItems: 'center', flex: 1, gap: 3, height: sizes.tabBar, paddingTop: 11 },
    icon: { height: 24, justifyContent: 'center' },
    name: { letterSpacing: 0.7 },
    focusDot: { backgroundColor: colors.accent, borderRadius: radii.full, height: 4, width: 4 },
    unreadDot: { position: 'absolute', right: -8, top: -3 },
    addSlot: { alignItems: 'center', flex: 1, paddingTop: spacing.sm },
    addButton: { height: 48, width: 48 },
  };
}
