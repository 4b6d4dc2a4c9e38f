import {
  Camera,
  CircleLayer,
  FillLayer,
  LineLayer,
  MapView,
  setAccessToken,
  ShapeSource,
  StyleURL,
} from '@rnmapbox/maps';
import { range } from 'es-toolkit';
import { computeDestinationPoint } from 'geolib';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Point } from '../../../domain';
import { durations, useTheme, type Colors } from '../../theme';
import type { RadiusMap } from '../location';

/** The corners of a square around the circle are 1.41 radii out; the rest is a margin. */
const CORNER_RADII = 1.6;

function positionFrom(center: Point, km: number, bearing: number) {
  const { latitude, longitude } = computeDestinationPoint(
    center,
    km * 1000,
    bearing,
  );
  return [longitude, latitude];
}

const paints = ({ brand, white }: Colors) => ({
  area: { fillColor: brand, fillOpacity: 0.16 },
  edge: { lineColor: brand, lineWidth: 2 },
  center: {
    circleColor: brand,
    circleRadius: 6,
    circleStrokeColor: white,
    circleStrokeWidth: 3,
  },
});

/** Mapbox's logo and attribution button stay on: the button is where people switch its telemetry off. */
export function createRadiusMap(accessToken: string): RadiusMap {
  setAccessToken(accessToken);

  return function MapboxRadiusMap({ center, radiusKm }) {
    const { colors, scheme } = useTheme();
    const still = useReducedMotion();
    const paint = paints(colors);
    const ring = range(0, 361, 5).map(bearing =>
      positionFrom(center, radiusKm, bearing % 360),
    );
    const bounds = {
      ne: positionFrom(center, radiusKm * CORNER_RADII, 45),
      sw: positionFrom(center, radiusKm * CORNER_RADII, 225),
    };
    return (
      <MapView
        style={StyleSheet.absoluteFill}
        styleURL={scheme === 'dark' ? StyleURL.Dark : StyleURL.Light}
        // Android cannot clip a surface view to its card's corners.
        surfaceView={false}
        scaleBarEnabled={false}
        scrollEnabled={false}
        zoomEnabled={false}
        pitchEnabled={false}
        rotateEnabled={false}
      >
        <Camera
          defaultSettings={{ bounds }}
          bounds={bounds}
          animationMode="easeTo"
          animationDuration={still ? 0 : durations.change}
        />
        <ShapeSource
          id="radius"
          shape={{ type: 'Polygon', coordinates: [ring] }}
        >
          <FillLayer id="radius-area" style={paint.area} />
          <LineLayer id="radius-edge" style={paint.edge} />
        </ShapeSource>
        <ShapeSource
          id="center"
          shape={{ type: 'Point', coordinates: [center.lng, center.lat] }}
        >
          <CircleLayer id="center-dot" style={paint.center} />
        </ShapeSource>
      </MapView>
    );
  };
}
