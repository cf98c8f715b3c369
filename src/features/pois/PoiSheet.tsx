import { useState, type ReactNode } from 'react';
import { Sheet } from '../../components/ui/Sheet';
import { MAX_POI_NAME_LENGTH } from '../../domain/names';
import type { Poi } from '../../domain/poi';
import { useServices } from '../../hooks/useServices';
import { DeleteConfirmation } from '../forms/DeleteConfirmation';
import { renaming } from '../forms/renaming';
import { TypingForm } from '../forms/TypingForm';
import { PoiAtPress, PoiAtRider, PoiByCoordinates } from './NewPoi';
import { PoiDetails } from './PoiDetails';
import { PoiList } from './PoiList';
import { titleOf, type PoiStep } from './poiStep';
import { consequenceOfDeleting } from './poiWording';
import { usePoi } from './usePois';

interface Props {
  step: PoiStep | null;
  /** Null closes the sheet. */
  onStep(step: PoiStep | null): void;
}

/** One sheet for every step, because iOS cannot present a second while the first is closing. */
export function PoiSheet({ step, onStep }: Props): ReactNode {
  const poi = usePoi(step && 'id' in step ? step.id : null);
  const [holdsTyping, setHoldsTyping] = useState(false);
  if (!step) return null;

  function moveTo(next: PoiStep | null): void {
    setHoldsTyping(false);
    onStep(next);
  }

  return (
    <Sheet
      title={titleOf(step, poi?.name)}
      hasOwnScroll={step.kind === 'list'}
      holdsTyping={holdsTyping}
      onClose={() => moveTo(null)}
    >
      <Content step={step} poi={poi} onStep={moveTo} onTyping={() => setHoldsTyping(true)} />
    </Sheet>
  );
}

interface ContentProps extends Props {
  step: PoiStep;
  poi: Poi | undefined;
  onTyping(): void;
}

function Content({ step, poi, onStep, onTyping }: ContentProps): ReactNode {
  const { pois } = useServices();
  const form = { onTyping, onDone: () => onStep(null) };
  if (step.kind === 'pressed') return <PoiAtPress at={step.at} {...form} />;
  if (step.kind === 'here') return <PoiAtRider {...form} />;
  if (step.kind === 'typed') return <PoiByCoordinates {...form} />;
  if (step.kind === 'list') return <PoiList onStep={onStep} />;
  if (!poi) return null;

  const turnTo = (kind: typeof step.kind) => () => onStep({ ...step, kind });
  if (step.kind === 'rename') {
    return (
      <TypingForm
        {...renaming(poi.name, MAX_POI_NAME_LENGTH)}
        save={(name) => pois.rename(poi.id, name)}
        hasCancel
        onTyping={onTyping}
        onClose={turnTo('poi')}
      />
    );
  }
  const backToList = step.isFromList ? () => onStep({ kind: 'list' }) : undefined;
  if (step.kind === 'delete') {
    return (
      <DeleteConfirmation
        noun="POI"
        consequence={consequenceOfDeleting(poi)}
        remove={() => pois.remove(poi.id).then(backToList ?? form.onDone)}
        onKept={turnTo('poi')}
      />
    );
  }
  return (
    <PoiDetails
      poi={poi}
      onRename={turnTo('rename')}
      onDelete={turnTo('delete')}
      onBack={backToList}
      onDone={form.onDone}
    />
  );
}
