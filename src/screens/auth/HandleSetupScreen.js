import { ProfileForm } from '../../components/account/ProfileForm';
import { Button } from '../../components/controls/Button';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { TopBar } from '../../components/layout/TopBar';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';

export function HandleSetupScreen() {
  const [signOut] = useAction(useRuntime().session.signOut);
  const signOutButton = (
    <Button label="Use another email" variant="label" size="small" onPress={signOut} />
  );

  return (
    <ProfileForm
      header={<TopBar leading="none" trailing={signOutButton} />}
      submitLabel="Start saving"
    >
      <ScreenIntro label="Welcome" title="Pick your handle." accent="handle.">
        It goes on everything you find first.
      </ScreenIntro>
    </ProfileForm>
  );
}
