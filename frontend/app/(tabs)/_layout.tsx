import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar, TABS } from '../../components/navigation/TabBar';
import { OnboardingGate } from '../../components/onboarding/OnboardingGate';
import { usePrefetchHistory } from '../../hooks/useHistory';
import { useOpenedMessageRoute } from '../../hooks/useOpenedMessageRoute';
import { usePassLists } from '../../hooks/usePasses';

export default function TabsLayout(): ReactElement {
  useOpenedMessageRoute();
  // These fill the offline cache before their tabs are first opened.
  usePrefetchHistory();
  usePassLists();
  return (
    <OnboardingGate>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </OnboardingGate>
  );
}
