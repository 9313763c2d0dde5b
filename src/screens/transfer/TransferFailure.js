import { Button } from '../../components/controls/Button';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TopBar } from '../../components/layout/TopBar';
import { EmptyState } from '../../components/status/EmptyState';
import { describeError } from '../../domain/errors';
import { useAnnouncement } from '../../hooks/useAnnouncement';

function describeFailure({ taskName, error, pickedFile, actions }) {
  if (error.dateReadings) {
    return {
      icon: 'calendar-outline',
      title: 'Which date is it?',
      outcome: 'Your answer is used for the whole file.',
      buttons: error.dateReadings.map(({ label, dateOrder }) => ({
        label,
        variant: 'secondary',
        onPress: () => actions.previewFile(pickedFile, dateOrder),
      })),
    };
  }
  const failuresByTaskName = {
    read: {
      title: 'Can’t read that file.',
      outcome: 'Your library hasn’t changed.',
      buttons: [{ label: 'Choose another file', onPress: actions.chooseFile }],
    },
    import: {
      title: 'The import stopped.',
      outcome: 'What’s in so far stays, and won’t be added twice.',
      buttons: [{ label: 'Try again', onPress: () => actions.previewFile(pickedFile) }],
    },
    undo: {
      title: 'The undo stopped.',
      outcome: 'The import is still listed, so you can undo the rest.',
      buttons: [{ label: 'Back to your imports', onPress: actions.closeStage }],
    },
    export: {
      title: 'The export stopped.',
      outcome: 'Your library hasn’t changed.',
      buttons: [{ label: 'Try again', onPress: actions.exportArchive }],
    },
  };
  return failuresByTaskName[taskName];
}

export function TransferFailure(props) {
  const { icon = 'alert-circle-outline', title, outcome, buttons } = describeFailure(props);
  const message = `${describeError(props.error)} ${outcome}`;
  useAnnouncement(`${title} ${message}`);

  return (
    <ScrollScreen
      header={<TopBar leading="close" onLeadingPress={props.actions.closeStage} />}
      footer={buttons.map((button) => (
        <Button key={button.label} {...button} />
      ))}
    >
      <EmptyState stampText="Findling · Held up" icon={icon} title={title} message={message} />
    </ScrollScreen>
  );
}
