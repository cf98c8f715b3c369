import type { ReactNode } from 'react';
import { Page, TitleBar } from '../components/ui/Page';

export function ComputerScreen(): ReactNode {
  return (
    <Page>
      <TitleBar title="Computer" />
    </Page>
  );
}
