import { ProfileForm } from '../../components/account/ProfileForm';
import { ScreenIntro } from '../../components/ScreenIntro';
import { TopBar } from '../../components/TopBar';

export function EditProfileScreen({ navigation }) {
  return (
    <ProfileForm header={<TopBar />} submitLabel="Save" onSaved={navigation.goBack}>
      <ScreenIntro label="What other people see" title="Edit your profile." accent="profile." />
    </ProfileForm>
  );
}
