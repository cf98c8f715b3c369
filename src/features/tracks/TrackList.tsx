import { useNavigation } from '@react-navigation/native';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useMemo, type ReactNode } from 'react';
import { SectionList, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BlankSlate } from '../../components/ui/BlankSlate';
import { Loaded } from '../../components/ui/Loaded';
import { PageScroll } from '../../components/ui/Page';
import { Overline } from '../../components/ui/ThemedText';
import type { Track } from '../../domain/track';
import { useLive } from '../../hooks/useLive';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { MonthCaption, ThisMonthCard } from './MonthTotals';
import { useSavedTracks, useTrack } from './queries';
import { TrackRow } from './TrackRow';
import { sectionsOf } from './trackSections';

/** Screenfuls of rows kept drawn. The default of 21 would load page after page on opening. */
const WINDOW_SIZE = 5;

/** Enough for a tall phone, given that each month's heading and ending count as cells. */
const FIRST_CELLS = 16;

export function TrackList(): ReactNode {
  const followed = useTrack(useSetting('followedTrackId')).data ?? null;
  const saved = useSavedTracks();
  // Asking for a page during a refresh would otherwise cancel the refresh.
  const loadMore = (): void => void saved.fetchNextPage({ cancelRefetch: false });
  return (
    <Loaded query={saved}>
      {(tracks) =>
        tracks.length === 0 ? (
          <NoTracks />
        ) : (
          <Months
            tracks={tracks}
            followed={followed}
            onEndReached={saved.hasNextPage ? loadMore : null}
          />
        )
      }
    </Loaded>
  );
}

function NoTracks(): ReactNode {
  const navigation = useNavigation();
  const isRiding = useLive((live) => live.phase !== 'idle');
  return (
    <PageScroll>
      <BlankSlate
        icon="bicycle-outline"
        title="No rides yet — tap Start"
        advice={
          isRiding
            ? 'The ride in progress will be here once you stop and save it.'
            : 'Saved rides are kept here. You can also import a GPX route to follow.'
        }
        action={{
          label: 'Go to Computer',
          look: 'quiet',
          onPress: () => navigation.navigate('Panes', { screen: 'Computer' }),
        }}
      />
    </PageScroll>
  );
}

interface MonthsProps {
  tracks: Track[];
  followed: Track | null;
  onEndReached: (() => void) | null;
}

function Months({ tracks, followed, onEndReached }: MonthsProps): ReactNode {
  const units = useSetting('units');
  const thisMonthEpochMs = startOfMonth(useServices().ports.clock.now()).getTime();
  const sections = useMemo(
    () => sectionsOf(tracks, followed, thisMonthEpochMs),
    [tracks, followed, thisMonthEpochMs],
  );
  return (
    <SectionList
      // Starts again from the top, where a newly followed route is.
      key={followed?.id}
      sections={sections}
      stickySectionHeadersEnabled={false}
      initialNumToRender={FIRST_CELLS}
      windowSize={WINDOW_SIZE}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      ListHeaderComponent={<ThisMonthCard monthEpochMs={thisMonthEpochMs} units={units} />}
      renderSectionHeader={({ section: { key, monthEpochMs } }) => (
        <View style={styles.heading}>
          <Overline role="heading">{key}</Overline>
          {monthEpochMs !== null && monthEpochMs !== thisMonthEpochMs && (
            <MonthCaption monthEpochMs={monthEpochMs} units={units} />
          )}
        </View>
      )}
      renderItem={({ item }) => (
        <TrackRow track={item} isFollowed={item.id === followed?.id} units={units} />
      )}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
  },
}));
