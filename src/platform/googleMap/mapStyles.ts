import type { MapStyleElement } from 'react-native-maps';
import { THEMES, type Scheme } from '../../theme/tokens';

const { page, card, field, hairline, outline, quiet, risingTint } = THEMES.night.colors;

const WATER = '#12284A';

function paint(featureType: string, elementType: string, color: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

/** Android ignores an undefined style, so the day's has to be an empty one. */
export const MAP_STYLES: Record<Scheme, MapStyleElement[]> = {
  day: [],
  night: [
    paint('all', 'geometry', card),
    paint('all', 'labels.text.fill', quiet),
    paint('all', 'labels.text.stroke', page),
    { elementType: 'labels.icon', stylers: [{ saturation: -60 }, { lightness: -30 }] },
    paint('administrative', 'geometry.stroke', outline),
    paint('landscape.man_made', 'geometry.stroke', hairline),
    paint('poi.park', 'geometry', risingTint),
    paint('road', 'geometry.fill', hairline),
    paint('road', 'geometry.stroke', card),
    paint('road.highway', 'geometry.stroke', outline),
    paint('transit', 'geometry', field),
    paint('water', 'geometry', WATER),
  ],
};
