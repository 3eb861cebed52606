import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { Coverable } from '@/components/shell/Coverable';
import { TabBar, TABS } from '@/components/shell/TabBar';

export default function TabsLayout(): ReactElement {
  return (
    <Coverable>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </Coverable>
  );
}
