import { Platform, View } from 'react-native';

// iOS has no trait for the roles "tablist" and "tab". VoiceOver calls a control a tab when its
// container has the trait of "tabbar", which only `accessibilityRole` accepts and Android rejects.
const ROLE_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

/** The container of controls whose role is "tab". */
export function TabList(viewProps) {
  return <View collapsable={false} {...ROLE_PROPS} {...viewProps} />;
}
