import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar, TABS } from '../../components/navigation/TabBar';
import { OnboardingGate } from '../../components/onboarding/OnboardingGate';
import { usePrefetchHistory } from '../../hooks/useHistory';
import { useOpenedMessageRoute } from '../../hooks/useOpenedMessageRoute';

export default function TabsLayout(): ReactElement {
  useOpenedMessageRoute();
  usePrefetchHistory();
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
