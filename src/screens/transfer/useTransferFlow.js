import { useNavigation } from '@react-navigation/native';

import { useStagedTask } from './useStagedTask';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useToast } from '../../hooks/useToast';
import { exportLibrary } from '../../store/exportLibrary';
import { undoImport } from '../../store/importHistory';
import { previewImport, runImport } from '../../store/importLibrary';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Returns the current `stage` (null on the start page) and the `actions` that lead to the others. */
export function useTransferFlow() {
  const account = useAccount();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const { stage, runTask, closeStage } = useStagedTask();

  function previewFile(pickedFile, dateOrder) {
    return runTask({ taskName: 'read', pickedFile }, async (options) => {
      const plan = await previewImport(account, pickedFile, { ...options, dateOrder });
      return plan && { name: 'preview', plan, pickedFile };
    });
  }

  const [chooseFile] = useAction(async () => {
    const pickedFile = await account.device.files.pickFile();
    if (pickedFile) await previewFile(pickedFile);
  });

  function importPlan(plan, { pickedFile, shouldRestoreVisibility }) {
    return runTask({ taskName: 'import', pickedFile }, async (options) => {
      const importId = await runImport(account, plan, { ...options, shouldRestoreVisibility });
      if (options.signal.aborted) return null;
      account.device.haptics.notifySuccess();
      return { name: 'imported', plan, importId };
    });
  }

  const [confirmUndo] = useAction(async (importId) => {
    const choice = await requestConfirmation({
      title: 'Undo this import?',
      message:
        'The saves it added are deleted, with any changes you’ve made to them. Everything else stays.',
      confirmLabel: 'Undo import',
      isDestructive: true,
    });
    if (choice !== 'confirm') return;
    await runTask({ taskName: 'undo' }, async ({ onProgress }) => {
      await undoImport(account, importId, { onProgress });
      showToast({ message: 'Import undone' });
      return null;
    });
  });

  const [shareArchive] = useAction((archive) => archive.shareArchive());

  function exportArchive() {
    return runTask({ taskName: 'export' }, async (options) => {
      const archive = await exportLibrary(account, options);
      // An incomplete archive is not offered until the user has seen what it lacks.
      if (archive?.missingPhotos.length === 0) shareArchive(archive);
      return archive && { name: 'exported', archive };
    });
  }

  function handleRemoval(action) {
    if (BACK_ACTION_TYPES.includes(action.type)) closeStage();
    else navigation.dispatch(action);
  }

  return {
    stage,
    actions: {
      chooseFile,
      previewFile,
      importPlan,
      confirmUndo,
      exportArchive,
      shareArchive,
      closeStage,
      handleRemoval,
      openLibrary: () => navigation.popTo('Tabs', { screen: 'Library' }),
      openMap: () => navigation.popTo('Tabs', { screen: 'Map', params: { shouldShowAll: true } }),
    },
  };
}
