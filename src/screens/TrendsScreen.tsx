import type { ReactNode } from 'react';
import { Page, PageScroll, TitleBar } from '../components/ui/Page';
import { OptionsButton } from '../features/options/OptionsButton';
import { TrendCharts } from '../features/trends/TrendCharts';

export function TrendsScreen(): ReactNode {
  return (
    <Page>
      <TitleBar title="Trends">
        <OptionsButton />
      </TitleBar>
      <PageScroll>
        <TrendCharts />
      </PageScroll>
    </Page>
  );
}
