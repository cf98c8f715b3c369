import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../components/ui/Card';
import { Divided } from '../../components/ui/Divided';
import { Overline } from '../../components/ui/ThemedText';

interface Props extends PropsWithChildren {
  title: string;
  /** Shown above the rows, with no hairline. */
  lead?: ReactNode;
}

export function OptionGroup({ title, lead, children }: Props): ReactNode {
  return (
    <>
      <Overline role="heading" style={styles.title}>
        {title}
      </Overline>
      <Card style={styles.card}>
        {lead}
        <Divided>{children}</Divided>
      </Card>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  title: { marginTop: theme.space.sm },
  card: { paddingVertical: theme.space.xs, paddingHorizontal: theme.space.md },
}));
