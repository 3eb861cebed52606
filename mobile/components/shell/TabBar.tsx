import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLatest } from '@/hooks/useLatest';

export const TABS: { name: string; label: string; icon: IconName; chosenIcon: IconName }[] = [
  { name: 'map', label: 'Map', icon: 'grid-outline', chosenIcon: 'grid' },
  { name: 'search', label: 'Search', icon: 'search-outline', chosenIcon: 'search' },
  { name: 'owners', label: 'Owners', icon: 'people-outline', chosenIcon: 'people' },
  { name: 'reports', label: 'Reports', icon: 'print-outline', chosenIcon: 'print' },
  { name: 'more', label: 'More', icon: 'menu-outline', chosenIcon: 'menu' },
];

const Tab = memo(function Tab(props: {
  tab: (typeof TABS)[number];
  chosen: boolean;
  onPress(name: string): void;
}) {
  const { tab, chosen, onPress } = props;
  const tone = chosen ? 'moss' : 'quiet';
  return (
    <Touchable
      role="tab"
      aria-selected={chosen}
      className="flex-1 items-center bg-card pb-1 pt-2"
      onPress={() => onPress(tab.name)}
    >
      <Icon name={chosen ? tab.chosenIcon : tab.icon} color={tone} />
      <Text
        variant="label"
        tone={tone}
        className="tiny:text-sm"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {tab.label}
      </Text>
    </Touchable>
  );
});

/** Our own, because the stock bar has a fixed height that cuts off large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const open = useLatest((name: string) => navigation.navigate(name, undefined, { merge: true }));
  return (
    <View
      role="tablist"
      className="flex-row border-t border-bar bg-card"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {TABS.map((tab) => (
        <Tab
          key={tab.name}
          tab={tab}
          chosen={state.routes[state.index]?.name === tab.name}
          onPress={open}
        />
      ))}
    </View>
  );
}
