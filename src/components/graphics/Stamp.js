import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Text } from 'react-native-svg';

import { Logo } from './Logo';
import { TONE_TOKENS } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

const MIN_CHARACTER_COUNT = 18;
const MAX_CHARACTER_ADVANCE = 15;
const MAX_FONT_SIZE = 11.5;
const CAP_HEIGHT_RATIO = 0.71;

/** A decorative circular stamp: `text` fills a ring around `children`, which default to the logo. */
export function Stamp({ text, size = 168, tone = 'muted', rotationDegrees = 0, style, children }) {
  const { colors, fonts } = useTheme();
  const color = colors[TONE_TOKENS[tone]];
  const radius = size / 2;
  const fontSize = Math.min(size * 0.1, MAX_FONT_SIZE);
  const baselineRadius = radius * 0.87 - fontSize * CAP_HEIGHT_RATIO;
  const characters = getRingCharacters(text, baselineRadius);

  return (
    <View
      aria-hidden
      style={[
        styles.stamp,
        { height: size, transform: [{ rotate: `${rotationDegrees}deg` }], width: size },
        style,
      ]}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`${-radius} ${-radius} ${size} ${size}`}
        style={StyleSheet.absoluteFill}
      >
        <Circle r={radius - 0.5} fill="none" stroke={color} strokeOpacity={0.7} />
        <Circle r={radius * 0.95 - 0.5} fill="none" stroke={color} strokeOpacity={0.35} />
        <G fill={color} fontFamily={fonts.mono} fontSize={fontSize} textAnchor="middle">
          {characters.map((character, index) => (
            <Text
              key={index}
              y={-baselineRadius}
              transform={`rotate(${((index + 0.5) * 360) / characters.length - 90})`}
            >
              {character}
            </Text>
          ))}
        </G>
      </Svg>
      {children ?? <Logo size={size * 0.38} />}
    </View>
  );
}

// Each character is rotated on its own, because the platforms space text on a path differently.
// A short `text` repeats so that its words stay legible.
function getRingCharacters(text, baselineRadius) {
  const phrase = `${text.toUpperCase()} · `;
  const minCharacterCount = Math.max(
    MIN_CHARACTER_COUNT,
    (2 * Math.PI * baselineRadius) / MAX_CHARACTER_ADVANCE,
  );
  return [...phrase.repeat(Math.ceil(minCharacterCount / phrase.length))];
}

const styles = StyleSheet.create({
  stamp: { alignItems: 'center', justifyContent: 'center' },
});
