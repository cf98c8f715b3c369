import type { ReactNode } from 'react';
import { Page, PageScroll, TitleBar } from '../components/ui/Page';
import { CalorieFileActions } from '../features/calories/CalorieFileActions';
import { CalorieOverview } from '../features/calories/CalorieOverview';
import { OptionsButton } from '../features/options/OptionsButton';

export function CaloriesScreen(): ReactNode {
  return (
    <Page>
      <TitleBar title="Calories">
        <OptionsButton />
      </TitleBar>
      <PageScroll>
        <CalorieOverview />
        <CalorieFileActions />
      </PageScroll>
    </Page>
  );
}
