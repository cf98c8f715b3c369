import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { Page, PageScroll, TitleBar } from '../components/ui/Page';
import { AboutOptions } from '../features/options/AboutOptions';
import { ArrowOptions } from '../features/options/ArrowOptions';
import { DisplayOptions } from '../features/options/DisplayOptions';
import { MapOptions } from '../features/options/MapOptions';
import { RiderOptions } from '../features/options/RiderOptions';

export function OptionsScreen(): ReactNode {
  const navigation = useNavigation();
  // The groups below the fold follow in a render of their own, so that the page opens at once.
  const isWhole = useDeferredValue(true, false);
  return (
    <Page>
      <TitleBar title="Options" onBack={() => navigation.goBack()} />
      <PageScroll clearsHomeBar>
        <ArrowOptions />
        <DisplayOptions />
        {isWhole && (
          <>
            <RiderOptions />
            <MapOptions />
            <AboutOptions />
          </>
        )}
      </PageScroll>
    </Page>
  );
}
