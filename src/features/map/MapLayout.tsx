import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BareView } from '../../components/ui/bareViews';
import { useSize } from '../../components/ui/useSize';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { METRICS } from '../../theme/tokens';
import { useIsSearching } from '../search/useSearch';
import { MapButtons } from './MapButtons';

const { space, size } = METRICS;

/** Google's logo lies in the bottom left corner of the open part of the map. */
const LOGO_ROOM = 36;

const CONTROL_ROW = size.target + space.sm;

/** The target's chip, and four buttons beneath it. */
const HEIGHT_FOR_COLUMN = 5 * CONTROL_ROW + space.md;

/** With less, the chips would lie on the very place that the map is showing. */
const HEIGHT_FOR_CHIPS = 2 * (2 * CONTROL_ROW + space.md);

interface Props extends PropsWithChildren {
  /** Is told how much of the map's foot the cards cover. */
  renderMap(bottomInset: number): ReactNode;
  /** Hides it from screen readers while the menu lies over it. */
  isCovered: boolean;
  searchBar: ReactNode;
  menuButton: ReactNode;
  targetChip: ReactNode;
  lowerChips: ReactNode;
  cards: ReactNode;
}

/** Places everything around and over the map. The children lie over all of the map's area. */
export function MapLayout(props: Props): ReactNode {
  const { map } = useServices();
  const showsSearch = useSetting('showSearch');
  const isSearching = useIsSearching();
  const [open, onOpenLayout] = useSize();
  const [cards, onCardsLayout] = useSize();
  const openHeight = open?.height ?? Infinity;
  const isShort = openHeight < HEIGHT_FOR_COLUMN;
  const hasRoomForChips = openHeight >= HEIGHT_FOR_CHIPS;

  useEffect(() => {
    if (open) map.resize(open);
  }, [map, open]);

  return (
    <>
      {showsSearch && (
        <BareView aria-hidden={props.isCovered} style={styles.bar}>
          {props.searchBar}
          {props.menuButton}
        </BareView>
      )}
      <BareView testID="map-area" aria-hidden={props.isCovered} style={styles.area}>
        {props.renderMap(cards?.height ?? 0)}
        <BareView style={styles.open} onLayout={onOpenLayout}>
          <BareView style={styles.row}>
            <BareView style={styles.slot}>{hasRoomForChips && props.targetChip}</BareView>
            {!showsSearch && props.menuButton}
          </BareView>
          {!isSearching && (
            <BareView style={isShort ? styles.stack : styles.row}>
              <BareView style={isShort ? styles.stack : [styles.slot, styles.aboveLogo]}>
                {hasRoomForChips && props.lowerChips}
              </BareView>
              <MapButtons isRow={isShort} hasRoomForAll={hasRoomForChips} />
            </BareView>
          )}
        </BareView>
        <BareView testID="map-cards" style={styles.cards} onLayout={onCardsLayout}>
          {props.cards}
        </BareView>
        {props.children}
      </BareView>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  area: { flex: 1, overflow: 'hidden' },
  open: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', gap: space.sm, pointerEvents: 'box-none' },
  stack: { gap: space.sm, pointerEvents: 'box-none' },
  slot: { flex: 1, pointerEvents: 'box-none' },
  aboveLogo: { gap: space.sm, justifyContent: 'flex-end', paddingBottom: LOGO_ROOM - space.sm },
  cards: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
