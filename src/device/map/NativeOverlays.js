// The children of the iOS map. page/page.css gives the Android page the same look.

import Ionicons from '@expo/vector-icons/Ionicons';
import { Text, View } from 'react-native';
import { Circle, Marker } from 'react-native-maps';

import { convertPointToCoordinate } from './regions';
import { getLabelOffset, MARKER_LAYOUT, PIN_ICONS } from '../../domain/map/markerLayout';
import { MAP_COLORS } from '../../theme/mapColors';
import { useTheme } from '../../theme/ThemeProvider';
import { useStyles } from '../../theme/useStyles';

const Z_INDEXES = { decoration: 0, marker: 1, selectedMarker: 2 };
const LABEL_ALIGNMENTS = { below: 'center', above: 'center', right: 'left', left: 'right' };
const RING_DASH_PATTERN = [MARKER_LAYOUT.ringDashLength, MARKER_LAYOUT.ringDashLength];

/** The label is an annotation of its own, which keeps the pin's touch area off its neighbours. */
export function PlaceMarker({ marker, onPress }) {
  const styles = useStyles(createStyles);
  const { kind, label, labelSide, countText, accessibilityLabel, isSelected } = marker;
  const markerProps = {
    coordinate: convertPointToCoordinate(marker),
    zIndex: isSelected ? Z_INDEXES.selectedMarker : Z_INDEXES.marker,
    stopPropagation: true,
    onPress,
  };

  return (
    <>
      <Marker {...markerProps}>
        <View accessible role="button" aria-label={accessibilityLabel} style={styles.target}>
          <View style={[styles.disc, styles[kind], isSelected && styles.selected]}>
            {kind === 'cluster' ? (
              <MapText style={styles.count}>{countText}</MapText>
            ) : (
              <Ionicons name={PIN_ICONS[kind]} size={MARKER_LAYOUT.iconSize} style={styles.icon} />
            )}
          </View>
        </View>
      </Marker>
      {Boolean(label) && (
        <Marker
          key={labelSide}
          {...markerProps}
          zIndex={Z_INDEXES.decoration}
          centerOffset={getLabelOffset(labelSide, MARKER_LAYOUT.labelMaxWidth)}
        >
          <MapText style={[styles.label, { textAlign: LABEL_ALIGNMENTS[labelSide] }]}>
            {label}
          </MapText>
        </Marker>
      )}
    </>
  );
}

export function WalkingRing({ ring }) {
  const styles = useStyles(createStyles);
  const colors = MAP_COLORS[useTheme().name];

  return (
    <>
      <Circle
        center={convertPointToCoordinate(ring.center)}
        radius={ring.radiusMeters}
        strokeColor={colors.ring}
        strokeWidth={1}
        lineDashPattern={RING_DASH_PATTERN}
        fillColor={ring.isFilled ? colors.ringFill : undefined}
      />
      {Boolean(ring.label) && (
        <Marker
          coordinate={convertPointToCoordinate(ring.labelPoint)}
          zIndex={Z_INDEXES.decoration}
        >
          <MapText style={styles.ringLabel}>{ring.label}</MapText>
        </Marker>
      )}
    </>
  );
}

export function PositionMarker({ position }) {
  const styles = useStyles(createStyles);

  return (
    <Marker coordinate={convertPointToCoordinate(position)} zIndex={Z_INDEXES.decoration}>
      <View style={styles.positionHalo}>
        <View style={styles.positionDot} />
      </View>
    </Marker>
  );
}

// Label collision assumes the sizes in MARKER_LAYOUT, so this text does not scale.
function MapText(textProps) {
  return <Text aria-hidden allowFontScaling={false} numberOfLines={1} {...textProps} />;
}

function createCircleStyle(size) {
  return {
    alignItems: 'center',
    borderRadius: size / 2,
    height: size,
    justifyContent: 'center',
    width: size,
  };
}

function createStyles({ name, fonts, typography }) {
  const colors = MAP_COLORS[name];
  return {
    target: createCircleStyle(MARKER_LAYOUT.touchSize),
    disc: {
      ...createCircleStyle(MARKER_LAYOUT.pinSize),
      borderColor: colors.background,
      borderWidth: MARKER_LAYOUT.outlineWidth,
    },
    selected: { ...createCircleStyle(MARKER_LAYOUT.selectedPinSize), borderColor: colors.label },
    place: { backgroundColor: colors.place },
    restaurant: { backgroundColor: colors.restaurant },
    cluster: { ...createCircleStyle(MARKER_LAYOUT.clusterSize), backgroundColor: colors.cluster },
    icon: { color: colors.pinIcon },
    count: {
      color: colors.clusterText,
      fontFamily: fonts.semibold,
      fontSize: MARKER_LAYOUT.clusterFontSize,
    },
    label: {
      color: colors.label,
      fontFamily: fonts.semibold,
      fontSize: MARKER_LAYOUT.labelFontSize,
      lineHeight: MARKER_LAYOUT.labelHeight,
      textShadowColor: colors.background,
      textShadowRadius: 2,
      width: MARKER_LAYOUT.labelMaxWidth,
    },
    ringLabel: {
      ...typography.label,
      backgroundColor: colors.background,
      color: colors.ringLabel,
      fontSize: MARKER_LAYOUT.ringLabelFontSize,
      paddingHorizontal: 6,
    },
    positionHalo: {
      ...createCircleStyle(MARKER_LAYOUT.positionHaloSize),
      backgroundColor: colors.positionHalo,
    },
    positionDot: {
      ...createCircleStyle(MARKER_LAYOUT.positionDotSize),
      backgroundColor: colors.position,
      borderColor: colors.positionOutline,
      borderWidth: 3,
    },
  };
}
