import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export function Hairline(): ReactNode {
  return <View style={styles.hairline} />;
}

/** Rows with a hairline between each two. */
export function Divided({ children }: PropsWithChildren): ReactNode {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Hairline />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  hairline: { height: 1, backgroundColor: theme.colors.hairline },
}));
