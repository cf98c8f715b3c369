import type { ReactNode } from 'react';
import { Page, TitleBar } from '../components/ui/Page';

export function TrackDetailScreen(): ReactNode {
  return (
    <Page>
      <TitleBar title="TrackDetail" />
    </Page>
  );
}
