import { useState, type ReactNode } from 'react';
import { Sheet } from '../../components/ui/Sheet';
import type { Poi } from '../../domain/poi';
import { DeletePoi, RenamePoi } from './EditPoi';
import { PoiAtPress, PoiAtRider, PoiByCoordinates } from './NewPoi';
import { PoiDetails } from './PoiDetails';
import { PoiList } from './PoiList';
import { titleOf, type PoiStep } from './poiStep';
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
  const form = { onTyping, onDone: () => onStep(null) };
  if (step.kind === 'pressed') return <PoiAtPress at={step.at} {...form} />;
  if (step.kind === 'here') return <PoiAtRider {...form} />;
  if (step.kind === 'typed') return <PoiByCoordinates {...form} />;
  if (step.kind === 'list') return <PoiList onStep={onStep} />;
  if (!poi) return null;

  const turnTo = (kind: typeof step.kind) => () => onStep({ ...step, kind });
  if (step.kind === 'rename') {
    return <RenamePoi poi={poi} onTyping={onTyping} onDone={turnTo('poi')} />;
  }
  const backToList = step.isFromList ? () => onStep({ kind: 'list' }) : undefined;
  if (step.kind === 'delete') {
    return <DeletePoi poi={poi} onKept={turnTo('poi')} onDeleted={backToList ?? form.onDone} />;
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
