import type { ReactNode } from 'react';
import { Page, TitleBar } from '../components/ui/Page';

export function TrendsScreen(): ReactNode {
  return (
    <Page>
      <TitleBar title="Trends" />
    </Page>
  );
}
