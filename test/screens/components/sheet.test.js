import { fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { TextField } from '../../../src/components/forms/TextField';
import { ActionMenu } from '../../../src/components/overlays/ActionMenu';
import { Sheet } from '../../../src/components/overlays/Sheet';
import { AppText } from '../../../src/components/text/AppText';
import { pressButton, renderComponent } from '../../support/renderComponent';

function CommentEditor() {
  const [isOpen, setIsOpen] = useState(true);
  const [comment, setComment] = useState('');

  return (
    <>
      <AppText>Screen content</AppText>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        hasChanges={comment !== ''}
        title="Edit"
      >
        <TextField label="Comment" value={comment} onChangeText={setComment} />
      </Sheet>
    </>
  );
}

async function closeChangedSheet() {
  await renderComponent(<CommentEditor />);
  await fireEventAsync.changeText(screen.getByLabelText('Comment'), 'Order the clams');
  await pressButton('Close');
}

test('an open sheet hides the screen from screen readers', async () => {
  await renderComponent(<CommentEditor />);

  expect(screen.queryByText('Screen content')).toBeNull();
});

test('a sheet without changes closes at once', async () => {
  await renderComponent(<CommentEditor />);

  await pressButton('Close');

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});

test('a changed sheet keeps its text after "Keep editing"', async () => {
  await closeChangedSheet();

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Order the clams');
});

test('a changed sheet closes after "Discard"', async () => {
  await closeChangedSheet();

  await pressButton('Discard');

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});

test('a menu closes before it runs the chosen action', async () => {
  const calls = [];
  const actions = [false, { label: 'Edit', onPress: () => calls.push('edit') }];
  await renderComponent(
    <ActionMenu isOpen title="Options" actions={actions} onClose={() => calls.push('close')} />,
  );

  await pressButton('Edit');

  expect(calls).toEqual(['close', 'edit']);
});
