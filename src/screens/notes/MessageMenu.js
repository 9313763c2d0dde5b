import { useState } from 'react';

import { ActionMenu } from '../../components/overlays/ActionMenu';
import { ReportSheet } from '../../components/people/ReportSheet';
import { formatMessageTime, getMessageTime } from '../../domain/conversations';
import { formatDayHeading } from '../../domain/timeLabels';
import { useAccount } from '../../hooks/useAccount';
import { useCopyText } from '../../hooks/useCopyText';

/** The time and the actions of `message`. The menu is closed while `message` is null. */
export function MessageMenu({ message, onClose }) {
  const { userId } = useAccount();
  const copyText = useCopyText();
  const [reportTarget, setReportTarget] = useState(null);

  function startReport({ id, conversationId }) {
    setReportTarget({ targetType: 'message', targetId: id, conversationId });
  }

  return (
    <>
      {message && (
        <ActionMenu
          isOpen
          onClose={onClose}
          title={`${formatDayHeading(getMessageTime(message))}, ${formatMessageTime(message)}`}
          actions={[
            {
              label: 'Copy text',
              icon: 'copy-outline',
              onPress: () => copyText(message.body, 'Message'),
            },
            message.senderId !== userId && {
              label: 'Report this message',
              icon: 'flag-outline',
              onPress: () => startReport(message),
            },
          ]}
        />
      )}
      <ReportSheet
        isOpen={reportTarget !== null}
        onClose={() => setReportTarget(null)}
        target={reportTarget}
      />
    </>
  );
}
