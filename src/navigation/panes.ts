import type { ComponentType } from 'react';
import type { IconName } from '../components/ui/Icon';
import { CaloriesScreen } from '../screens/CaloriesScreen';
import { ComputerScreen } from '../screens/ComputerScreen';
import { MapScreen } from '../screens/MapScreen';
import { TracksScreen } from '../screens/TracksScreen';
import { TrendsScreen } from '../screens/TrendsScreen';
import type { PaneName } from './routes';

interface Pane {
  name: PaneName;
  Screen: ComponentType;
  icon: IconName;
  activeIcon: IconName;
}

/** In the order of the tab bar and of swiping. */
export const PANES: readonly Pane[] = [
  {
    name: 'Computer',
    Screen: ComputerScreen,
    icon: 'speedometer-outline',
    activeIcon: 'speedometer',
  },
  { name: 'Map', Screen: MapScreen, icon: 'map-outline', activeIcon: 'map' },
  { name: 'Trends', Screen: TrendsScreen, icon: 'analytics-outline', activeIcon: 'analytics' },
  { name: 'Calories', Screen: CaloriesScreen, icon: 'flame-outline', activeIcon: 'flame' },
  { name: 'Tracks', Screen: TracksScreen, icon: 'trail-sign-outline', activeIcon: 'trail-sign' },
];
