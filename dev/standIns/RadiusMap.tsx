import { range } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { RADIUS_KM } from '../../domain';
import type { RadiusMap } from '../../src/services/location';
import { useTheme } from '../../src/theme';

/** Stands in for Mapbox's own light and dark styles, so these are no part of the app's theme. */
const inks = {
  light: {
    land: '#ECEBE4',
    street: '#FFFFFF',
    park: '#CFE3C1',
    water: '#C4DDF0',
  },
  dark: {
    land: '#26282B',
    street: '#3B3E43',
    park: '#283A2B',
    water: '#1C2F40',
  },
};

const BLOCK = 44;
const REACH = 900;

const streets = (every: number) =>
  range(-20, 21, every)
    .map(line => {
      const [at, lean] = [line * BLOCK + 18, Math.sin(line * 2.4) * 60];
      return `M${at * 1.4 - lean} ${-REACH}L${at * 1.4 + lean} ${REACH}M${-REACH} ${at + lean / 3}L${REACH} ${at - lean / 3}`;
    })
    .join('');

const SIDE_STREETS = streets(1);
const AVENUES = streets(3);
const PARKS =
  'M93 24h50v32h-50zM-155 -64h52v32h-52zM-400 30h110v70h-110zM-90 150h110v75h-110z';
const RIVER = 'M330 -900C150 -400 260 -160 190 -40S260 260 120 900';

/** A made-up street plan that zooms out as the radius grows and turns with the centre. */
export const DrawnRadiusMap: RadiusMap = ({ center, radiusKm }) => {
  const { colors, scheme } = useTheme();
  const ink = inks[scheme];
  const reach =
    Math.log(radiusKm / RADIUS_KM.min) /
    Math.log(RADIUS_KM.max / RADIUS_KM.min);
  const turn = Math.sin((center.lat + center.lng) * 1000) * 14;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="-180 -50 360 100"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect x={-180} y={-50} width={360} height={100} fill={ink.land} />
      <G transform={`rotate(${turn}) scale(${1.1 - 0.8 * reach})`} fill="none">
        <Path d={SIDE_STREETS} stroke={ink.street} strokeWidth={3} />
        <Path d={PARKS} fill={ink.park} />
        <Path d={RIVER} stroke={ink.water} strokeWidth={30} />
        <Path d={AVENUES} stroke={ink.street} strokeWidth={7} />
      </G>
      <Circle
        r={28 + 18 * reach}
        fill={colors.brand}
        fillOpacity={0.16}
        stroke={colors.brand}
        strokeWidth={1.5}
      />
      <Circle
        r={6}
        fill={colors.brand}
        stroke={colors.white}
        strokeWidth={2.5}
      />
    </Svg>
  );
};
