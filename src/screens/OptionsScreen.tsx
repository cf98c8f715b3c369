import type { ReactNode } from 'react';
import { Page, TitleBar } from '../components/ui/Page';

export function OptionsScreen(): ReactNode {
  return (
    <Page>
      <TitleBar title="Options" />
    </Page>
  );
}
