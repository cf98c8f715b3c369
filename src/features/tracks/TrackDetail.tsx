import { useState, type ReactNode } from 'react';
import { Loaded } from '../../components/ui/Loaded';
import { PageScroll, TitleBar } from '../../components/ui/Page';
import { RoundButton } from '../../components/ui/RoundButton';
import type { Track } from '../../domain/track';
import { TrackMiniMap } from '../map/TrackMiniMap';
import { DeleteSheet } from './DeleteSheet';
import { ExportSheet } from './ExportSheet';
import { useSampledLines } from './queries';
import { RenameSheet } from './RenameSheet';
import { TrackActionBar } from './TrackActionBar';
import { TrackCharts } from './TrackCharts';
import { TrackSummaryCards } from './TrackSummaryCards';

const SHEETS = { export: ExportSheet, rename: RenameSheet, delete: DeleteSheet };

export function TrackDetail({ track, onBack }: { track: Track; onBack(): void }): ReactNode {
  const [sheet, setSheet] = useState<keyof typeof SHEETS | null>(null);
  const sampled = useSampledLines(track);
  const OpenSheet = sheet && SHEETS[sheet];
  return (
    <>
      <TitleBar title={track.source === 'recorded' ? 'Ride' : 'Route'} onBack={onBack}>
        <RoundButton icon="create-outline" label="Rename" onPress={() => setSheet('rename')} />
        <RoundButton icon="trash-outline" label="Delete" onPress={() => setSheet('delete')} />
      </TitleBar>
      <PageScroll>
        <Loaded query={sampled}>
          {(lines) => (
            <>
              <TrackMiniMap lines={lines} source={track.source} />
              <TrackSummaryCards
                track={track}
                hasElevation={lines.flat().some((point) => point.altM !== null)}
              />
              {track.pointCount > 1 && <TrackCharts track={track} />}
            </>
          )}
        </Loaded>
      </PageScroll>
      <TrackActionBar track={track} onExport={() => setSheet('export')} />
      {OpenSheet && <OpenSheet track={track} onClose={() => setSheet(null)} />}
    </>
  );
}
