import { Platform, type ViewProps } from 'react-native';

// iOS has no trait for the `tab` and `tablist` roles. VoiceOver announces the buttons of a `tabbar` as tabs.

export const TAB_LIST_ROLE = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});

export const TAB_ROLE = Platform.select<Pick<ViewProps, 'role'>>({
  ios: { role: 'button' },
  default: { role: 'tab' },
});
