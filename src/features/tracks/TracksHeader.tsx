import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ActionButton } from '../../components/ui/ActionButton';
import { FailureBanner } from '../../components/ui/Banner';
import { TitleBar } from '../../components/ui/Page';
import { useIsCramped } from '../../components/ui/useIsCramped';
import { useServices } from '../../hooks/useServices';
import { OptionsButton } from '../options/OptionsButton';

export function TracksHeader(): ReactNode {
  const importing = useMutation({ mutationFn: useServices().tracks.pickAndImport });
  return (
    <>
      <TitleBar title="Tracks">
        <ActionButton
          label="Import GPX"
          icon={useIsCramped() ? undefined : 'download-outline'}
          isBusy={importing.isPending}
          onPress={() => importing.mutate()}
          style={styles.button}
        />
        <OptionsButton />
      </TitleBar>
      {importing.isError && (
        <View style={styles.failure}>
          <FailureBanner
            error={importing.error}
            otherwise="not-saved"
            action={{ label: 'Dismiss', onPress: importing.reset }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: { minHeight: theme.size.target, borderRadius: theme.radius.card },
  failure: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.sm },
}));
