import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Headline } from '../../components/Headline';
import { SPACING } from '../../theme/metrics';

export function StageHeading({ label, title, accent }) {
  return (
    <View style={styles.heading}>
      <AppText variant="label" numberOfLines={2}>
        {label}
      </AppText>
      <Headline accent={accent}>{title}</Headline>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6, paddingTop: SPACING.md },
});
