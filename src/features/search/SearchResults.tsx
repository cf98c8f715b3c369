import { useMemo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../components/ui/Card';
import { ThemedText } from '../../components/ui/ThemedText';
import { createNameFinder } from '../../domain/search/nameFinder';
import { useStoreInView } from '../../hooks/useInView';
import { useServices } from '../../hooks/useServices';
import { lookOfPoi } from '../pois/poiWording';
import { usePoiFinder } from '../pois/usePoiFinder';
import { AnswerView } from './AnswerView';
import { listingOf } from './listing';
import { lookOfPlace } from './placeLooks';
import { ResultGroup } from './ResultGroup';

export function SearchResults(): ReactNode {
  const { search } = useServices();
  const { text, lookup } = useStoreInView(search.store, (state) => state);
  const picks = useStoreInView(search.recent, ({ places }) => places);
  const findPois = usePoiFinder();
  const findRecent = useMemo(() => createNameFinder(picks), [picks]);
  const { pois, recent, answer, isEmpty, needsCredit } = listingOf({
    text,
    lookup,
    findPois,
    findRecent,
  });

  const answerView = <AnswerView answer={answer} query={text} />;
  // A message goes on top, where a small screen cannot hide it beneath the rider's own places.
  const isAnswerFirst = answer.kind === 'message';
  return (
    <Card style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        <View style={styles.list}>
          {isAnswerFirst && answerView}
          <ResultGroup
            heading="Your POIs"
            items={pois}
            query={text}
            lookOf={lookOfPoi}
            onPick={search.pickPoi}
          />
          <ResultGroup
            heading="Recent"
            items={recent}
            query={text}
            lookOf={lookOfPlace}
            onPick={search.pickPlace}
            onClear={() => void search.clearRecent()}
          />
          {!isAnswerFirst && answerView}
          {isEmpty && (
            <ThemedText size="label" color="quiet" style={styles.hint}>
              Type an address or a place, or paste coordinates or a map link.
            </ThemedText>
          )}
        </View>
      </ScrollView>
      {needsCredit && (
        <ThemedText size="caption" color="quiet" style={styles.credit}>
          © OpenStreetMap contributors
        </ThemedText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexShrink: 1, paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
  list: { paddingHorizontal: theme.space.lg, paddingVertical: theme.space.xs },
  hint: { paddingVertical: theme.space.sm },
  credit: {
    paddingHorizontal: theme.space.lg,
    paddingTop: theme.space.xs,
    paddingBottom: theme.space.sm,
  },
}));
