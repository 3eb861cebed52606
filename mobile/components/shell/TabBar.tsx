import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

export const TABS: { name: string; label: string; icon: IconName; chosenIcon: IconName }[] = [
  { name: 'map', label: 'Map', icon: 'grid-outline', chosenIcon: 'grid' },
  { name: 'search', label: 'Search', icon: 'search-outline', chosenIcon: 'search' },
  { name: 'owners', label: 'Owners', icon: 'people-outline', chosenIcon: 'people' },
  { name: 'reports', label: 'Reports', icon: 'print-outline', chosenIcon: 'print' },
  { name: 'more', label: 'More', icon: 'menu-outline', chosenIcon: 'menu' },
];

/** Our own, because the stock bar has a fixed height that cuts off large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const covered = !useIsFocused();
  return (
    <View
      role="tablist"
      className={`flex-row border-t border-bar bg-card ${covered ? 'web:invisible' : ''}`}
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {TABS.map(({ name, label, icon, chosenIcon }) => {
        const chosen = state.routes[state.index]?.name === name;
        const tone = chosen ? 'moss' : 'quiet';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={chosen}
            className="flex-1 items-center bg-card pb-1 pt-2"
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
          >
            <Icon name={chosen ? chosenIcon : icon} color={tone} />
            <Text
              variant="label"
              tone={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
