import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ui/ActionButton';
import { Banner } from '../../components/ui/Banner';
import { Divided } from '../../components/ui/Divided';
import { IconRow } from '../../components/ui/IconRow';
import type { Poi } from '../../domain/poi';
import { useServices } from '../../hooks/useServices';
import { originOf, targetButtonOf } from './poiWording';
import { usePoiChange } from './usePoiChange';
import { Whereabouts } from './Whereabouts';

interface Props {
  poi: Poi;
  onRename(): void;
  onDelete(): void;
  onBack?(): void;
  onDone(): void;
}

export function PoiDetails({ poi, onRename, onDelete, onBack, onDone }: Props): ReactNode {
  const { pois, map } = useServices();
  const { attempt, failure } = usePoiChange();

  function show(): void {
    map.showPlace({ lat: poi.lat, lon: poi.lon });
    onDone();
  }

  return (
    <>
      <Whereabouts at={poi} note={originOf(poi)} />
      {failure && <Banner tone="danger" {...failure} />}
      <ActionButton
        {...targetButtonOf(poi)}
        icon="flag-outline"
        onPress={() => attempt(() => pois.setTarget(poi.isTarget ? null : poi.id), onDone)}
      />
      <Divided>
        <IconRow icon="map-outline" title="Show on map" onPress={show} />
        <IconRow icon="pencil-outline" title="Rename" onPress={onRename} />
        <IconRow icon="trash-outline" title="Delete" isDanger onPress={onDelete} />
        {onBack && <IconRow icon="arrow-back" title="Back to your POIs" onPress={onBack} />}
      </Divided>
    </>
  );
}
