import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { LOGIN_CODE_LENGTH } from '../../../functions/shared/limits';
import { Button } from '../../components/controls/Button';
import { FieldMessage } from '../../components/forms/FieldMessage';
import { FormScreen } from '../../components/layout/FormScreen';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { TopBar } from '../../components/layout/TopBar';
import { TextSpan } from '../../components/text/TextSpan';
import { isRefusal } from '../../domain/errors';
import { describeLoginError } from '../../domain/loginErrors';
import { useAction } from '../../hooks/useAction';
import { useGoBack } from '../../hooks/useGoBack';
import { useRuntime } from '../../hooks/useRuntime';
import { sendLoginCode } from '../../store/loginCodes';
import { SPACING } from '../../theme/metrics';

/** With the param `isRenewal`, it renews an expired session and returns to the previous screen. */
export function LoginCodeScreen({ navigation, route }) {
  const { email, resendAt, isRenewal } = route.params;
  const { backend, session } = useRuntime();
  const goBack = useGoBack();
  const [code, setCode] = useState('');
  const [loginError, setLoginError] = useState(null);

  const [verifyCode, isVerifying] = useAction(async (enteredCode) => {
    setLoginError(null);
    try {
      await session.signIn({ email, code: enteredCode });
      if (isRenewal) goBack();
    } catch (error) {
      setLoginError(error);
    }
  });

  const [resendCode, isResending] = useAction(async () => {
    handleCodeChange('');
    await sendLoginCode(backend, email).then(navigation.setParams, setLoginError);
  });

  function handleCodeChange(nextCode) {
    setCode(nextCode);
    setLoginError(null);
    if (nextCode.length === LOGIN_CODE_LENGTH) verifyCode(nextCode);
  }

  const canRetry =
    loginError !== null && !isRefusal(loginError) && code.length === LOGIN_CODE_LENGTH;

  return (
    <FormScreen
      header={<TopBar />}
      footer={canRetry && <Button label="Try again" onPress={() => verifyCode(code)} />}
      contentStyle={styles.content}
    >
      <ScreenIntro
        label={isRenewal ? 'Sign in again' : 'Step 2 of 2'}
        title="Check your inbox."
        accent="inbox."
        style={styles.intro}
      >
        We sent six digits to{' '}
        <TextSpan tone="primary" weight="semibold">
          {email}
        </TextSpan>
        . They work for ten minutes.
      </ScreenIntro>
      <CodeInput value={code} onChange={handleCodeChange} isInvalid={isRefusal(loginError)} />
      {isVerifying && <FieldMessage message="Checking the code…" tone="muted" />}
      {loginError && <FieldMessage message={describeLoginError(loginError)} />}
      <ResendButton
        key={resendAt}
        resendAt={resendAt}
        onPress={resendCode}
        isLoading={isResending}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  intro: { marginBottom: SPACING.lg, marginTop: SPACING.xl },
});
