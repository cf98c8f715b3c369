import type { ReactNode } from 'react';
import { Page, PageScroll, TitleBar } from '../components/ui/Page';
import { GpsBadge } from '../features/computer/GpsBadge';
import { TileGrid } from '../features/computer/TileGrid';
import { OptionsButton } from '../features/options/OptionsButton';
import { RecoverySheet } from '../features/ride/RecoverySheet';
import { RideControls } from '../features/ride/RideControls';
import { WarningBanner } from '../features/ride/WarningBanner';

export function ComputerScreen(): ReactNode {
  return (
    <Page>
      <TitleBar title="Velotrend">
        <GpsBadge />
        <OptionsButton />
      </TitleBar>
      <PageScroll>
        <WarningBanner />
        <TileGrid />
      </PageScroll>
      <RideControls />
      <RecoverySheet />
    </Page>
  );
}
