import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../components/ui/Card';
import { Divided } from '../../components/ui/Divided';
import { IconRow } from '../../components/ui/IconRow';
import { useBackButton } from '../../hooks/useBackButton';
import { useInView } from '../../hooks/useInView';
import { useServices } from '../../hooks/useServices';
import { SettingSwitch } from '../options/SettingSwitch';
import type { PoiStep } from '../pois/poiStep';

const WIDTH = 288;

const POI_ROWS = [
  { kind: 'list', icon: 'bookmarks-outline', title: 'Manage POIs' },
  { kind: 'here', icon: 'location-outline', title: 'Add POI at my position' },
  { kind: 'typed', icon: 'keypad-outline', title: 'Add POI by coordinates' },
] as const;

interface Props {
  onPoiStep(step: PoiStep): void;
  onClose(): void;
}

/** A popover rather than a sheet, because iOS cannot open a POI sheet while another closes. */
export function MapMenu({ onPoiStep, onClose }: Props): ReactNode {
  const { map } = useServices();
  const navigation = useNavigation();
  const isInView = useInView();

  useBackButton(onClose);
  useEffect(() => {
    if (!isInView) onClose();
  }, [isInView, onClose]);

  const closeAnd = (act: () => void) => (): void => {
    onClose();
    act();
  };

  return (
    <View
      role="dialog"
      aria-label="Map menu"
      accessibilityViewIsModal
      style={styles.stage}
      onAccessibilityEscape={onClose}
    >
      <Pressable role="button" aria-label="Close menu" style={styles.scrim} onPress={onClose} />
      <Card style={styles.card(useSafeAreaInsets().top)}>
        <ScrollView>
          <Divided>
            <SettingSwitch name="tracking" onChanged={onClose} />
            <SettingSwitch name="showSearch" onChanged={onClose} />
            <IconRow
              icon="scan-outline"
              title="Show whole ride"
              onPress={closeAnd(map.showWholeRide)}
            />
            {POI_ROWS.map(({ kind, ...row }) => (
              <IconRow key={kind} {...row} onPress={closeAnd(() => onPoiStep({ kind }))} />
            ))}
            <IconRow
              icon="options-outline"
              title="Options"
              onPress={closeAnd(() => navigation.navigate('Options'))}
            />
          </Divided>
        </ScrollView>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  stage: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'flex-end',
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
  },
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: theme.colors.scrim },
  card: (insetTop: number) => ({
    flexShrink: 1,
    width: WIDTH,
    marginTop: insetTop,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.sheet,
  }),
}));
