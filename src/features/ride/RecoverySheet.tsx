import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { useLive } from '../../hooks/useLive';
import { useServices } from '../../hooks/useServices';
import { SaveRideSheet } from './SaveRideSheet';

/** Offers a ride that was open when the app closed. Closing the sheet leaves it paused. */
export function RecoverySheet(): ReactNode {
  const { recorder } = useServices();
  const startedAt = useLive((live) => (live.isRecovered ? live.startedAt : null));
  const [isPutOff, setIsPutOff] = useState(false);
  if (!startedAt || isPutOff) return null;
  return (
    <SaveRideSheet
      title="Unfinished ride"
      message={`Velotrend closed during the ride that began on ${format(startedAt, "EEE d MMM 'at' HH:mm")}. All that it had recorded is kept.`}
      carryOn={{ label: 'Resume ride', onPress: recorder.resume }}
      suggests="carrying-on"
      onClose={() => setIsPutOff(true)}
    />
  );
}
