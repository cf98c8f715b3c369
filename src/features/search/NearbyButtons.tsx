import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ThemedText } from '../../components/ui/ThemedText';
import { Touchable } from '../../components/ui/Touchable';
import { NEARBY_KINDS } from '../../domain/search/place';
import { useStoreInView } from '../../hooks/useInView';
import { useServices } from '../../hooks/useServices';
import { KIND_LOOKS } from './placeLooks';

/** All five fit the narrowest phone, so none takes a scroll in gloves. */
export function NearbyButtons(): ReactNode {
  const { search } = useServices();
  const chosen = useStoreInView(search.store, ({ lookup }) => lookup?.nearby);
  return (
    <Card role="toolbar" aria-label="Nearby" style={styles.strip}>
      {NEARBY_KINDS.map((kind) => {
        const { icon, label } = KIND_LOOKS[kind];
        const isChosen = kind === chosen;
        return (
          <Touchable
            key={kind}
            aria-label={label}
            style={[styles.button, isChosen && styles.chosen]}
            onPress={() => {
              Keyboard.dismiss();
              void search.findNearby(kind);
            }}
          >
            <Icon name={icon} color="accent" />
            <ThemedText
              size="caption"
              medium
              color={isChosen ? 'accent' : 'text'}
              numberOfLines={1}
            >
              {label}
            </ThemedText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: {
    flexDirection: 'row',
    paddingHorizontal: theme.space.xs,
    paddingVertical: theme.space.xs,
  },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: theme.size.target,
    minHeight: theme.size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.control,
  },
  chosen: { backgroundColor: theme.colors.accentTint },
}));
