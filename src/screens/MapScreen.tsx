import type { ReactNode } from 'react';
import { Page, TitleBar } from '../components/ui/Page';

export function MapScreen(): ReactNode {
  return (
    <Page>
      <TitleBar title="Map" />
    </Page>
  );
}
