import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { explain, type FailureKind } from '../../lib/failures';
import { BlankSlate } from './BlankSlate';
import { Spinner } from './Spinner';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Shows a query's data, or else that it is loading or has failed. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.error) {
    return <FailureSlate error={query.error} otherwise="not-loaded" onRetry={query.refetch} />;
  }
  if (query.data !== undefined) return children(query.data);
  return (
    <View style={styles.waiting}>
      <Spinner />
    </View>
  );
}

interface FailureProps {
  error: unknown;
  otherwise: FailureKind;
  onRetry(): unknown;
}

export function FailureSlate({ error, otherwise, onRetry }: FailureProps): ReactNode {
  return (
    <BlankSlate
      icon="alert-circle-outline"
      {...explain(error, otherwise)}
      action={{ label: 'Try again', onPress: () => onRetry() }}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  waiting: { flexGrow: 1, justifyContent: 'center', padding: theme.space.xxl },
}));
