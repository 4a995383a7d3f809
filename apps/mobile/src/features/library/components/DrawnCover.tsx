import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { coverColors } from '#theme/coverColors.ts';

/** Landscapes on a canvas of 160 by 90, whose middle survives any cropping. None can be taken for advice. */
const HILLS = {
  far: 'M0 52Q34 26 74 48T160 42V90H0Z',
  middle: 'M0 70Q50 74 92 56T160 58V90H0Z',
  near: 'M0 62Q36 56 76 76T160 82V90H0Z',
};
const SEA = {
  far: 'M0 46H160V90H0Z',
  middle: 'M0 60Q20 52 40 60T80 60T120 60T160 60V90H0Z',
  near: 'M0 74Q20 82 40 74T80 74T120 74T160 74V90H0Z',
};
const MOUNTAINS = {
  far: 'M0 58L48 22Q52 19 56 22L92 54L122 36Q125 34 128 36L160 56V90H0Z',
  middle: 'M0 80L80 47Q84 45 88 47L160 76V90H0Z',
  near: 'M0 70Q50 66 90 78T160 80V90H0Z',
};
const TREES = {
  far: 'M0 58Q60 42 160 56V90H0Z',
  middle: 'M0 72Q80 54 160 68V90H0ZM112 42Q122 58 113 62V68H111V62Q102 58 112 42Z',
  near: 'M0 72Q60 68 160 88V90H0ZM48 22C66 44 64 60 50 63V76H46V63C32 60 30 44 48 22Z',
};
const SAILS = {
  far: 'M0 58Q30 38 70 56H160V90H0Z',
  middle: 'M0 62H160V90H0Z',
  near: 'M0 80Q40 72 80 80T160 78V90H0ZM52 26V58H32ZM55 34L69 58H55ZM32 61H71L65 68H38Z',
};
const SCENES = [HILLS, SEA, MOUNTAINS, TREES, SAILS];

/** In degrees of hue from the provider's colour. */
const TURNS = [-14, 0, 14, 28];
const MIRRORED = 'translate(160 0) scale(-1 1)';

/** The same id always gives the same picture. */
export function DrawnCover({ id }: { id: string }): ReactElement {
  const seed = Number.parseInt(id.slice(-6), 16);
  const scene = SCENES[seed % SCENES.length] ?? HILLS;
  const colors = coverColors(useTheme(), TURNS[seed % TURNS.length] ?? 0);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 160 90"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={160} height={90} fill={colors.sky} />
      <G transform={seed % 3 === 0 ? MIRRORED : undefined}>
        <Circle cx={108} cy={28 + (seed % 7)} r={12} fill={colors.sun} />
        <Path d={scene.far} fill={colors.far} />
        <Path d={scene.middle} fill={colors.middle} />
        <Path d={scene.near} fill={colors.near} />
      </G>
    </Svg>
  );
}
