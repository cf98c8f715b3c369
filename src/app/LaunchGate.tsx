import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { FailureSlate } from '../components/ui/Loaded';
import { Page } from '../components/ui/Page';
import { SchemeSwitch } from '../features/daylight/SchemeSwitch';
import { useServices } from '../hooks/useServices';
import { FONT_FILES } from '../theme/fonts';

/** Keeps the splash up until fonts, settings and any open ride are in, so nothing flashes. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const { lifecycle } = useServices();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const launch = useQuery({
    queryKey: ['launch'],
    queryFn: () => lifecycle.openScreen().then(() => true),
  });
  const isSettled = !launch.isPending && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isSettled) hideSplash();
  }, [isSettled]);

  if (!isSettled) return null;
  return (
    <SchemeSwitch>
      {launch.isError ? (
        <Page>
          <FailureSlate
            error={launch.error}
            otherwise="database-unreadable"
            onRetry={launch.refetch}
          />
        </Page>
      ) : (
        children
      )}
    </SchemeSwitch>
  );
}
