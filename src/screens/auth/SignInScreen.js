import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { emailSchema } from '../../../functions/shared/schemas';
import { Button } from '../../components/controls/Button';
import { FormField } from '../../components/forms/FormField';
import { Stamp } from '../../components/graphics/Stamp';
import { FormScreen } from '../../components/layout/FormScreen';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { AppText } from '../../components/text/AppText';
import { describeLoginError } from '../../domain/loginErrors';
import { useAction } from '../../hooks/useAction';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useOperatorLinks } from '../../hooks/useOperatorLinks';
import { useRuntime } from '../../hooks/useRuntime';
import { sendLoginCode } from '../../store/loginCodes';
import { SPACING } from '../../theme/metrics';

const resolver = standardSchemaResolver(v.object({ email: emailSchema }));

/** Room below the field for its error and the button, so that the keyboard covers neither. */
const KEYBOARD_CLEARANCE = 150;

export function SignInScreen({ navigation }) {
  const { backend } = useRuntime();
  const stampSize = useIsShortWindow() ? 124 : 176;
  const operatorLinks = useOperatorLinks();
  const { control, handleSubmit, setError } = useForm({ resolver, defaultValues: { email: '' } });

  const [submitEmail, isSending] = useAction(
    handleSubmit(async ({ email }) => {
      try {
        navigation.navigate('LoginCode', await sendLoginCode(backend, email));
      } catch (error) {
        setError('email', { message: describeLoginError(error) });
      }
    }),
  );

  return (
    <FormScreen bottomOffset={KEYBOARD_CLEARANCE}>
      <View style={styles.stamp}>
        <Stamp
          text="Films · Books · Songs · Places · Tables"
          size={stampSize}
          rotationDegrees={-8}
        />
      </View>
      <ScreenIntro label="Findling" title={'Keep what\nyou find.'} accent="find." variant="display">
        Save it the moment you see it. Share it with the few people whose taste you trust.
      </ScreenIntro>
      <FormField
        control={control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
        style={styles.field}
      />
      <Button label="Email me a code" onPress={submitEmail} isLoading={isSending} />
      <AppText variant="caption" tone="secondary" isCentered style={styles.tagline}>
        No password. No likes. No endless feed.
      </AppText>
      <View style={styles.legal}>
        <AppText variant="caption" tone="muted" isCentered>
          By continuing you accept the terms.
        </AppText>
        <View style={styles.links}>
          {operatorLinks.map(({ label, onPress }) => (
            <Button
              key={label}
              role="link"
              variant="label"
              size="small"
              label={label}
              onPress={onPress}
            />
          ))}
        </View>
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  stamp: {
    alignItems: 'center',
    flexGrow: 2,
    justifyContent: 'center',
    paddingVertical: SPACING.md,
  },
  field: { marginBottom: 28, marginTop: SPACING.xl },
  tagline: { marginTop: SPACING.md },
  legal: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: SPACING.lg },
  links: {
    columnGap: SPACING.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});
