import type { ReactNode } from 'react';
import { Page } from '../components/ui/Page';
import { FigureStrip } from '../features/map/FigureStrip';
import { LiveMap } from '../features/map/LiveMap';
import { MapLayout } from '../features/map/MapLayout';
import { OptionsButton } from '../features/options/OptionsButton';
import { RouteChip } from '../features/route/RouteChip';

const ignore = (): void => undefined;

export function MapScreen(): ReactNode {
  return (
    <Page>
      <MapLayout
        renderMap={(bottomInset) => (
          <LiveMap
            bottomInset={bottomInset}
            pressedAt={null}
            onLongPress={ignore}
            onPoiPress={ignore}
          />
        )}
        searchBar={null}
        menuButton={<OptionsButton />}
        targetChip={null}
        routeChip={<RouteChip />}
        cards={<FigureStrip />}
      />
    </Page>
  );
}
