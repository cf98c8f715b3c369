import { useCallback, useState, type ReactNode } from 'react';
import { Page } from '../components/ui/Page';
import { RoundButton } from '../components/ui/RoundButton';
import type { LatLon } from '../domain/geo';
import { FigureStrip } from '../features/map/FigureStrip';
import { LiveMap } from '../features/map/LiveMap';
import { MapLayout } from '../features/map/MapLayout';
import { MapMenu } from '../features/map/MapMenu';
import { MapStatusChip } from '../features/map/MapStatusChip';
import { TargetChip } from '../features/map/TargetChip';
import { PoiSheet } from '../features/pois/PoiSheet';
import type { PoiStep } from '../features/pois/poiStep';
import { RouteChip } from '../features/route/RouteChip';
import { PickedPlaceCard } from '../features/search/PickedPlaceCard';
import { SearchBar } from '../features/search/SearchBar';
import { SearchOverlay } from '../features/search/SearchOverlay';
import { useServices } from '../hooks/useServices';

export function MapScreen(): ReactNode {
  const { search } = useServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [step, setStep] = useState<PoiStep | null>(null);
  const offerPoi = useCallback((at: LatLon) => setStep({ kind: 'pressed', at }), []);
  const openPoi = useCallback((id: string) => setStep({ kind: 'poi', id }), []);

  function openMenu(): void {
    search.close();
    setIsMenuOpen(true);
  }

  return (
    <Page>
      <MapLayout
        renderMap={(bottomInset) => (
          <LiveMap
            bottomInset={bottomInset}
            pressedAt={step?.kind === 'pressed' ? step.at : null}
            onLongPress={offerPoi}
            onPoiPress={openPoi}
          />
        )}
        isCovered={isMenuOpen}
        searchBar={<SearchBar />}
        menuButton={<RoundButton icon="ellipsis-horizontal" label="Map menu" onPress={openMenu} />}
        targetChip={<TargetChip onPress={openPoi} />}
        lowerChips={
          <MapStatusChip>
            <RouteChip />
          </MapStatusChip>
        }
        cards={
          <>
            <PickedPlaceCard />
            <FigureStrip />
          </>
        }
      >
        <SearchOverlay />
      </MapLayout>
      {isMenuOpen && <MapMenu onPoiStep={setStep} onClose={() => setIsMenuOpen(false)} />}
      <PoiSheet step={step} onStep={setStep} />
    </Page>
  );
}
