import type { ReactNode } from 'react';
import { Banner } from '../../components/ui/Banner';
import { useServices } from '../../hooks/useServices';
import type { Remedy } from './rideWarning';
import { useRideWarning } from './useRideWarning';

export function WarningBanner(): ReactNode {
  const { recorder, locationControl } = useServices();
  const warning = useRideWarning();
  if (!warning) return null;
  const actions: Record<Remedy, { label: string; onPress(): void }> = {
    allow: { label: 'Allow location', onPress: locationControl.request },
    settings: { label: 'Open settings', onPress: locationControl.openSettings },
    restart: { label: 'Try again', onPress: locationControl.reconcile },
    rewrite: { label: 'Try again', onPress: recorder.retryWrite },
    dismiss: { label: 'Dismiss', onPress: recorder.dismissSilence },
  };
  const { title, advice, remedy } = warning;
  return (
    <Banner
      tone="warning"
      title={title}
      advice={advice}
      action={remedy ? actions[remedy] : undefined}
    />
  );
}
