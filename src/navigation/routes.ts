import type { NavigatorScreenParams } from '@react-navigation/native';

export type PaneName = 'Computer' | 'Map' | 'Trends' | 'Calories' | 'Tracks';

export type PaneRoutes = Record<PaneName, undefined>;

export type StackRoutes = {
  Panes: NavigatorScreenParams<PaneRoutes> | undefined;
  TrackDetail: { trackId: string };
  Options: undefined;
};

// Gives `useNavigation` these routes in every layer, without an import.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
