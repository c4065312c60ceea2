import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs'

import { TabBar, type Tab } from '@/components'

const TABS: Tab[] = [
  { name: 'index', label: 'Home', icon: 'home-outline', activeIcon: 'home' },
  {
    name: 'calendar',
    label: 'Calendar',
    icon: 'calendar-clear-outline',
    activeIcon: 'calendar-clear',
  },
  { name: 'clients', label: 'Clients', icon: 'people-outline', activeIcon: 'people' },
  { name: 'money', label: 'Money', icon: 'wallet-outline', activeIcon: 'wallet' },
  { name: 'studio', label: 'Studio', icon: 'color-palette-outline', activeIcon: 'color-palette' },
]

function renderTabBar({ state, navigation }: BottomTabBarProps) {
  return (
    <TabBar
      tabs={TABS.filter(({ name }) => state.routeNames.includes(name))}
      activeName={state.routes[state.index]?.name}
      onSelect={(name) => navigation.navigate(name)}
    />
  )
}

export function TabsLayout() {
  return <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }} />
}
