import type { ReactNode } from 'react';
import { Page } from '../components/ui/Page';
import { ImportProgressCard } from '../features/tracks/ImportProgressCard';
import { RouteOfferCard } from '../features/tracks/RouteOfferCard';
import { TrackList } from '../features/tracks/TrackList';
import { TracksHeader } from '../features/tracks/TracksHeader';

export function TracksScreen(): ReactNode {
  return (
    <Page>
      <TracksHeader />
      <ImportProgressCard />
      <RouteOfferCard />
      <TrackList />
    </Page>
  );
}
