import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Divided } from '../../components/ui/Divided';
import { Overline, ThemedText } from '../../components/ui/ThemedText';
import { Touchable } from '../../components/ui/Touchable';
import type { Place } from '../../domain/search/place';
import { PlaceRow, type RowLook } from '../places/PlaceRow';

interface Props<Item> {
  heading: string;
  items: readonly Item[];
  query: string;
  lookOf(item: Item): RowLook;
  onPick(item: Item): void;
  onClear?(): void;
}

export function ResultGroup<Item extends Place>(props: Props<Item>): ReactNode {
  const { heading, items, query, lookOf, onPick, onClear } = props;
  if (items.length === 0) return null;
  return (
    <View role="group" aria-label={heading}>
      <View style={styles.header}>
        <Overline role="heading" style={styles.heading}>
          {heading}
        </Overline>
        {onClear && (
          <Touchable
            aria-label={`Clear ${heading.toLowerCase()}`}
            onPress={onClear}
            style={styles.clear}
          >
            <ThemedText size="label" medium color="accent">
              Clear
            </ThemedText>
          </Touchable>
        )}
      </View>
      <Divided>
        {items.map((item, index) => (
          <PlaceRow
            key={index}
            place={item}
            query={query}
            {...lookOf(item)}
            onPress={() => onPick(item)}
          />
        ))}
      </Divided>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  heading: { paddingTop: theme.space.sm },
  clear: {
    minWidth: theme.size.target,
    minHeight: theme.size.target,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingTop: theme.space.sm,
  },
}));
