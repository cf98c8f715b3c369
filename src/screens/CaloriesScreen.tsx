import type { ReactNode } from 'react';
import { Page, TitleBar } from '../components/ui/Page';

export function CaloriesScreen(): ReactNode {
  return (
    <Page>
      <TitleBar title="Calories" />
    </Page>
  );
}
