import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ui/ActionButton';
import { Banner } from '../../components/ui/Banner';
import { Card } from '../../components/ui/Card';
import { Sheet } from '../../components/ui/Sheet';
import { StatGrid } from '../../components/ui/StatGrid';
import { useLive } from '../../hooks/useLive';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { wordingOf } from '../../lib/failures';
import { durationOf, quantityOf } from '../../lib/format';
import type { StopOutcome } from '../../services/recorder/types';

const FIGURE_PT = 28;

interface Props {
  title: string;
  message?: string;
  /** The choice other than saving. */
  carryOn: { label: string; onPress(): void };
  suggests: 'saving' | 'carrying-on';
  isResting?: boolean;
  onClose(): void;
}

export function SaveRideSheet({
  title,
  message,
  carryOn,
  suggests,
  isResting,
  onClose,
}: Props): ReactNode {
  const { recorder, notices } = useServices();
  const units = useSetting('units');
  const distance = useLive(({ totals }) => quantityOf('distance', totals.distanceM, units));
  const time = useLive(({ totals }) => durationOf(totals.elapsedTimeS));

  function report(outcome: StopOutcome): void {
    if (outcome.kind === 'not-saved') return;
    if (outcome.kind === 'saved') notices.tell(`${outcome.track.name} saved to Tracks`);
    if (outcome.kind === 'discarded') {
      notices.tell('Ride discarded', 'It had fewer than 2 GPS points.');
    }
    onClose();
  }
  const saving = useMutation({ mutationFn: recorder.stop, onSuccess: report });

  return (
    <Sheet title={title} message={message} onClose={onClose}>
      <Card>
        <StatGrid
          stats={[
            { label: 'Ridden', ...distance },
            { label: 'Time', ...time },
          ]}
          pt={FIGURE_PT}
          maxColumns={2}
        />
      </Card>
      {saving.data?.kind === 'not-saved' && (
        <Banner tone="danger" {...wordingOf('ride-not-saved')} />
      )}
      <ActionButton
        label="Save ride"
        look={suggests === 'saving' ? 'accent' : 'quiet'}
        isBusy={saving.isPending}
        isResting={isResting}
        onPress={() => saving.mutate()}
      />
      <ActionButton {...carryOn} look={suggests === 'saving' ? 'quiet' : 'accent'} />
    </Sheet>
  );
}
