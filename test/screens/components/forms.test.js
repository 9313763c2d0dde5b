import { useNavigation } from '@react-navigation/native';
import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { Button } from '../../../src/components/controls/Button';
import { FormField } from '../../../src/components/forms/FormField';
import { FormScreen } from '../../../src/components/layout/FormScreen';
import { TopBar } from '../../../src/components/layout/TopBar';
import { useDiscardGuard } from '../../../src/hooks/useDiscardGuard';
import { pressButton, renderComponent } from '../../support/renderComponent';

function TitleForm() {
  const navigation = useNavigation();
  const { control, formState } = useForm({ defaultValues: { title: '' } });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function saveTitle() {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <FormScreen header={<TopBar />} footer={<Button label="Save" onPress={saveTitle} />}>
      <FormField control={control} name="title" label="Title" maxLength={5} />
    </FormScreen>
  );
}

async function renderChangedForm() {
  const { navigation } = await renderComponent(<TitleForm />);
  await userEvent.type(screen.getByLabelText('Title'), 'Lisbon');
  return navigation;
}

test('a field keeps text beyond maxLength', async () => {
  await renderChangedForm();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lisbon');
});

test('a field counts characters near maxLength', async () => {
  await renderChangedForm();

  expect(screen.getByText('6 / 5')).toBeOnTheScreen();
});

test.each([
  ['Keep editing', 'Current'],
  ['Discard', 'Previous'],
])(
  'Back and "%s" on a changed form ends on the route %s',
  async (buttonName, expectedRouteName) => {
    const navigation = await renderChangedForm();

    await pressButton('Back');
    await pressButton(buttonName);

    expect(navigation.getCurrentRoute().name).toBe(expectedRouteName);
  },
);

test('a saved form leaves without asking', async () => {
  const navigation = await renderChangedForm();

  await pressButton('Save');

  expect(navigation.getCurrentRoute().name).toBe('Previous');
});
