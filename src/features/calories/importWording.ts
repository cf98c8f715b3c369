import type { Wording } from '../../lib/failures';
import { countOf } from '../../lib/format';
import type { ImportCounts } from '../../services/calories/calorieService';

export function importWordingOf({ added, skipped }: ImportCounts): Wording {
  return {
    title: `${countOf(added, 'record')} added`,
    advice: `${countOf(skipped, 'duplicate')} skipped`,
  };
}
