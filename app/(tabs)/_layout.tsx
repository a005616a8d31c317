import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { renderFocusScope } from '@/components/shell/FocusScope';
import { TabBar } from '@/components/shell/TabBar';
import { TabBarContext } from '@/hooks/useBottomClearance';

export default function TabsLayout(): ReactNode {
  return (
    <TabBarContext value>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={renderFocusScope}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="index" />
      </Tabs>
    </TabBarContext>
  );
}
