import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { FailureSlate } from './ui/Loaded';
import { Page } from './ui/Page';

export function CrashGuard({ children }: PropsWithChildren): ReactNode {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}

function Crashed({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Page>
      <FailureSlate error={error} otherwise="screen-crashed" onRetry={resetErrorBoundary} />
    </Page>
  );
}
