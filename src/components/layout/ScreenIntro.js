import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { AppText } from '../text/AppText';
import { Headline } from '../text/Headline';

/** The label, headline and lead paragraph (`children`) that open a screen. */
export function ScreenIntro({ label, title, accent, variant, style, children }) {
  return (
    <View style={[styles.intro, style]}>
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      <Headline accent={accent} variant={variant}>
        {title}
      </Headline>
      {Boolean(children) && (
        <AppText tone="secondary" style={styles.paragraph}>
          {children}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 6 },
  paragraph: { marginTop: SPACING.xs },
});
