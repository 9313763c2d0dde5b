import { View } from 'react-native';

import { getFocusPoint } from '../../domain/map/camera';
import { getScaleBar } from '../../domain/map/scaleBar';
import { isWorldZoom } from '../../domain/map/tileLayers';
import { useRuntime } from '../../hooks/useRuntime';
import { useStyles } from '../../theme/useStyles';
import { AppText } from '../text/AppText';

const WORLD_TILES_ATTRIBUTION = 'Natural Earth · GeoNames';
const TEXT_HEIGHT = 15;
const SCALE_BAR_HEIGHT = 5;

export const LEGEND_HEIGHT = TEXT_HEIGHT + SCALE_BAR_HEIGHT;

/** The scale bar, and the attribution of the tiles that are on screen. */
export function MapLegend({ camera, viewport, style }) {
  const styles = useStyles(createStyles);
  const { config, device } = useRuntime();
  const { lat } = getFocusPoint(camera, viewport);
  const scaleBar = getScaleBar({ lat, zoom: camera.zoom }, device.system.usesMetricUnits());
  const attribution = isWorldZoom(camera.zoom)
    ? WORLD_TILES_ATTRIBUTION
    : config.streetTileAttribution;

  return (
    <View style={[styles.legend, style]}>
      <View aria-hidden>
        <LegendText>{scaleBar.label}</LegendText>
        <View style={[styles.scaleBar, { width: scaleBar.widthPoints }]} />
      </View>
      {Boolean(attribution) && (
        <View style={styles.attribution}>
          <LegendText>{attribution}</LegendText>
        </View>
      )}
    </View>
  );
}

function LegendText({ children }) {
  const styles = useStyles(createStyles);
  return (
    <AppText tone="secondary" weight="medium" allowFontScaling={false} style={styles.text}>
      {children}
    </AppText>
  );
}

function createStyles({ colors, radii, sizes, spacing }) {
  return {
    legend: {
      alignItems: 'flex-end',
      flexDirection: 'row',
      gap: spacing.md,
      justifyContent: 'space-between',
      pointerEvents: 'none',
    },
    scaleBar: {
      borderColor: colors.textSecondary,
      borderTopWidth: 0,
      borderWidth: sizes.hairline,
      height: SCALE_BAR_HEIGHT,
    },
    attribution: {
      backgroundColor: colors.background,
      borderRadius: radii.full,
      flexShrink: 1,
      opacity: 0.85,
      paddingHorizontal: 6,
    },
    text: { fontSize: 10, lineHeight: TEXT_HEIGHT },
  };
}
