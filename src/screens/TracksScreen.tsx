import type { ReactNode } from 'react';
import { Page, TitleBar } from '../components/ui/Page';

export function TracksScreen(): ReactNode {
  return (
    <Page>
      <TitleBar title="Tracks" />
    </Page>
  );
}
