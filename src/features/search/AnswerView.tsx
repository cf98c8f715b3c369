import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '../../components/ui/Banner';
import { IconRow } from '../../components/ui/IconRow';
import { Spinner } from '../../components/ui/Spinner';
import { useServices } from '../../hooks/useServices';
import { announcementOf, type Answer } from './answer';
import { lookOfPlace } from './placeLooks';
import { ResultGroup } from './ResultGroup';

const SCOPE = 'Addresses and places';

export function AnswerView({ answer, query }: { answer: Answer; query: string }): ReactNode {
  const { search } = useServices();
  const announcement = announcementOf(answer);

  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  function submit(): void {
    Keyboard.dismiss();
    void search.submit();
  }

  switch (answer.kind) {
    case 'none':
      return null;
    case 'offer':
      return <IconRow icon="search" title={answer.title} detail={SCOPE} onPress={submit} />;
    case 'loading':
      return <IconRow icon="search" title="Searching…" detail={SCOPE} trailing={<Spinner />} />;
    case 'places':
      return (
        <ResultGroup
          heading={answer.heading}
          items={answer.places}
          query={query}
          lookOf={lookOfPlace}
          onPick={search.pickPlace}
        />
      );
    case 'message':
      return (
        <View style={styles.message}>
          <Banner
            tone={answer.tone}
            {...answer.wording}
            action={answer.canRetry ? { label: 'Try again', onPress: submit } : undefined}
          />
        </View>
      );
  }
}

const styles = StyleSheet.create((theme) => ({
  message: { paddingVertical: theme.space.md },
}));
