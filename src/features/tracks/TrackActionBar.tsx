import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { ActionButton } from '../../components/ui/ActionButton';
import { ButtonPair } from '../../components/ui/ButtonPair';
import type { Track } from '../../domain/track';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { FollowingRow } from './FollowingRow';

/** Pinned beneath the summary, so that the main action needs no scrolling. */
export function TrackActionBar({ track, onExport }: { track: Track; onExport(): void }): ReactNode {
  const { tracks } = useServices();
  const isFollowed = useSetting('followedTrackId') === track.id;
  const insets = useSafeAreaInsets();
  const exportButton = { label: 'Export GPX', icon: 'share-outline', onPress: onExport } as const;
  return (
    <>
      {isFollowed && <FollowingRow />}
      <View style={styles.bar(insets.bottom)}>
        {track.source === 'imported' ? (
          <ButtonPair
            first={{ ...exportButton, look: 'quiet' }}
            second={{
              label: isFollowed ? 'Unfollow' : 'Follow',
              icon: isFollowed ? 'close-circle-outline' : 'navigate-outline',
              look: isFollowed ? 'quiet' : 'accent',
              onPress: () => void tracks.follow(isFollowed ? null : track.id),
            }}
          />
        ) : (
          <ActionButton {...exportButton} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (insetBottom: number) => ({
    paddingHorizontal: theme.space.lg,
    paddingTop: theme.space.sm,
    paddingBottom: Math.max(insetBottom, theme.space.sm),
    borderTopWidth: 1,
    borderTopColor: theme.colors.hairline,
    backgroundColor: theme.colors.card,
  }),
}));
