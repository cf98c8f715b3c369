import { useLive } from '../../hooks/useLive';
import { useLocationStatus } from '../../hooks/useLocationStatus';
import { findWarning, type RideWarning } from './rideWarning';

export function useRideWarning(): RideWarning | null {
  const status = useLocationStatus();
  return useLive((live) => findWarning(live, status));
}
