import { ProfileForm } from '../../components/account/ProfileForm';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { TopBar } from '../../components/layout/TopBar';
import { useGoBack } from '../../hooks/useGoBack';

export function EditProfileScreen() {
  const goBack = useGoBack();

  return (
    <ProfileForm header={<TopBar leading="close" />} submitLabel="Save changes" onSaved={goBack}>
      <ScreenIntro label="What other people see" title="Edit your profile." accent="profile." />
    </ProfileForm>
  );
}
