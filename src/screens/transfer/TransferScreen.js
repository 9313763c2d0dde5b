import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ExportSummary } from './ExportSummary';
import { ImportPreview } from './ImportPreview';
import { ImportSummary } from './ImportSummary';
import { TransferFailure } from './TransferFailure';
import { TransferProgress } from './TransferProgress';
import { TransferStart } from './TransferStart';
import { useTransferFlow } from './useTransferFlow';

const STAGE_COMPONENTS = {
  progress: TransferProgress,
  preview: ImportPreview,
  imported: ImportSummary,
  exported: ExportSummary,
  failure: TransferFailure,
};

/** The `direction` parameter, 'import' or 'export', chooses the page that opens first. */
export function TransferScreen({ route }) {
  const [direction, setDirection] = useState(route.params?.direction ?? 'import');
  const { stage, actions } = useTransferFlow();

  // Android's back button and the iOS swipe close the stage first, as the top bar's button does.
  usePreventRemove(stage !== null, ({ data }) => actions.handleRemoval(data.action));

  if (stage === null) {
    return (
      <TransferStart direction={direction} onDirectionChange={setDirection} actions={actions} />
    );
  }
  const StageComponent = STAGE_COMPONENTS[stage.name];
  return <StageComponent {...stage} actions={actions} />;
}
