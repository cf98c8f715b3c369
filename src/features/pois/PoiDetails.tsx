import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ui/ActionButton';
import { FailureBanner } from '../../components/ui/Banner';
import { Divided } from '../../components/ui/Divided';
import { IconRow } from '../../components/ui/IconRow';
import type { Poi } from '../../domain/poi';
import { useChange } from '../../hooks/useChange';
import { useServices } from '../../hooks/useServices';
import { PoiPosition } from './PoiPosition';
import { originOf, targetButtonOf } from './poiWording';

interface Props {
  poi: Poi;
  onRename(): void;
  onDelete(): void;
  onBack?(): void;
  onDone(): void;
}

export function PoiDetails({ poi, onRename, onDelete, onBack, onDone }: Props): ReactNode {
  const { pois, map } = useServices();
  const { attempt, error } = useChange();

  function show(): void {
    map.showPlace({ lat: poi.lat, lon: poi.lon });
    onDone();
  }

  return (
    <>
      <PoiPosition at={poi} note={originOf(poi)} />
      <FailureBanner error={error} />
      <ActionButton
        {...targetButtonOf(poi)}
        icon="flag-outline"
        onPress={() => attempt(() => pois.setTarget(poi.isTarget ? null : poi.id), onDone)}
      />
      <Divided>
        <IconRow icon="map-outline" title="Show on map" onPress={show} />
        <IconRow icon="create-outline" title="Rename" onPress={onRename} />
        <IconRow icon="trash-outline" title="Delete" isDanger onPress={onDelete} />
        {onBack && <IconRow icon="arrow-back" title="Back to your POIs" onPress={onBack} />}
      </Divided>
    </>
  );
}
