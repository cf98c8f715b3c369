import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { explain, type FailureKind } from '../../lib/failures';
import type { ColorName } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const TONES = {
  info: { ink: 'accent', tint: 'accentTint', icon: 'information-circle' },
  success: { ink: 'rising', tint: 'risingTint', icon: 'checkmark-circle' },
  warning: { ink: 'warning', tint: 'warningTint', icon: 'warning' },
  danger: { ink: 'falling', tint: 'fallingTint', icon: 'alert-circle' },
} satisfies Record<string, { ink: ColorName; tint: ColorName; icon: IconName }>;

export type BannerTone = keyof typeof TONES;

interface Props {
  tone: BannerTone;
  title: string;
  advice?: string;
  action?: { label: string; onPress(): void };
}

/** A message that stays in place. */
export function Banner({ tone, title, advice, action }: Props): ReactNode {
  const { ink, tint, icon } = TONES[tone];
  return (
    <View style={styles.banner(tint)}>
      <View accessible role="alert" aria-live="polite" style={styles.message}>
        <Icon name={icon} size={20} color={ink} />
        <View style={styles.words}>
          <ThemedText medium color={ink}>
            {title}
          </ThemedText>
          {!!advice && <ThemedText size="label">{advice}</ThemedText>}
        </View>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <ThemedText medium>{action.label}</ThemedText>
        </Touchable>
      )}
    </View>
  );
}

interface FailureProps extends Pick<Props, 'action'> {
  error: unknown;
  otherwise?: FailureKind;
}

/** Shows nothing while there is no error. */
export function FailureBanner({ error, otherwise = 'not-saved', action }: FailureProps): ReactNode {
  return error ? <Banner tone="danger" {...explain(error, otherwise)} action={action} /> : null;
}

const styles = StyleSheet.create((theme) => ({
  banner: (tint: ColorName) => ({
    gap: theme.space.md,
    padding: theme.space.md,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors[tint],
  }),
  message: { flexDirection: 'row', gap: theme.space.sm },
  words: { flex: 1, gap: theme.space.xs },
  action: {
    minHeight: theme.size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.card,
  },
}));
