import type { ReactNode } from 'react';
import { Page, TitleBar } from '../components/ui/Page';
import { OptionsButton } from '../features/options/OptionsButton';
import { ImportButton } from '../features/tracks/ImportButton';
import { ImportProgressCard } from '../features/tracks/ImportProgressCard';
import { RouteOfferCard } from '../features/tracks/RouteOfferCard';
import { TrackList } from '../features/tracks/TrackList';

export function TracksScreen(): ReactNode {
  return (
    <Page>
      <TitleBar title="Tracks">
        <ImportButton />
        <OptionsButton />
      </TitleBar>
      <ImportProgressCard />
      <RouteOfferCard />
      <TrackList />
    </Page>
  );
}
