import type { CameraMove } from '../../domain/map/camera';
import type { Theme } from '../../theme/tokens';

export interface Pen {
  color: string;
  width: number;
}

export const MOTION_MS: Record<CameraMove['motion'], number> = { jump: 0, ease: 350, glide: 1000 };

/** The trail is outlined and narrower than the route, so both show where one lies on the other. */
export function pensFor(
  lineWidth: number,
  colors: Theme['colors'],
): Record<'route' | 'outline' | 'trail', Pen> {
  return {
    route: { color: colors.route, width: lineWidth + 4 },
    outline: { color: colors.card, width: lineWidth + 2 },
    trail: { color: colors.trail, width: lineWidth },
  };
}
