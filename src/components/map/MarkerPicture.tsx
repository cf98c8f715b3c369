import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { MARKER_ART, viewBoxOf, type MarkerName } from './markerArt';

interface Props {
  name: MarkerName;
}

export const MarkerShapes = memo(function MarkerShapes({ name }: Props): ReactNode {
  return MARKER_ART[name].shapes.map((shape, index) => (
    <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...shape} />
  ));
});

export const MarkerPicture = memo(function MarkerPicture({ name }: Props): ReactNode {
  const art = MARKER_ART[name];
  return (
    <Svg width={art.width} height={art.height} viewBox={viewBoxOf(art)}>
      <MarkerShapes name={name} />
    </Svg>
  );
});
