import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { QuickSaveForm } from './QuickSaveForm';
import { useRecoveredDraft } from './useRecoveredDraft';
import { useReturnToSource } from './useReturnToSource';
import { isPlaceKind } from '../../../functions/shared/kinds';
import { useTables } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';
import { useErrorToast, useToast } from '../../hooks/useToast';
import { deleteDraft } from '../../store/drafts';
import { listLiveRows } from '../../store/selectors';

/** Returns the drafts, newest first. One that a crash left behind after its save is skipped. */
function useDrafts() {
  const draftTable = useStore(useRuntime().deviceDatabase.store, (tables) => tables.drafts);
  return useTables(
    useShallow((tables) => listLiveRows(draftTable).filter(({ id }) => !tables.items.has(id))),
  );
}

function useShareErrorToast() {
  const { store } = useRuntime();
  const shareError = useStore(store, (state) => state.shareError);
  const showError = useErrorToast();

  useEffect(() => {
    if (!shareError) return;
    showError(shareError);
    store.setState({ shareError: null });
  }, [shareError, showError, store]);
}

/** Quick save: empty while `isOpen`, and filled in whenever a share is waiting. */
export function QuickSaveSheet({ isOpen, onClose }) {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const showToast = useToast();
  const drafts = useDrafts();
  const [recoveredDraft, clearRecoveredDraft] = useRecoveredDraft();
  const setShouldReturn = useReturnToSource({ hasDrafts: drafts.length > 0 });
  useShareErrorToast();

  function openItem(item) {
    setShouldReturn(false);
    navigation.navigate('ItemDetail', { itemId: item.id });
  }

  function confirmSave(items) {
    const mainItem = items.at(-1);
    runtime.device.haptics.notifySuccess();
    showToast({
      message: isPlaceKind(mainItem.kind) ? 'Saved to your map' : 'Saved to your library',
      variant: 'success',
      action: { label: 'View', onPress: () => openItem(mainItem) },
    });
  }

  function confirmSharedSave(items) {
    confirmSave(items);
    setShouldReturn(true);
  }

  return (
    <>
      {isOpen && <QuickSaveForm onClose={onClose} onSaved={confirmSave} onOpenItem={openItem} />}
      {recoveredDraft && (
        <QuickSaveForm
          draft={recoveredDraft}
          onClose={clearRecoveredDraft}
          onSaved={confirmSave}
          onOpenItem={openItem}
        />
      )}
      {/* An earlier draft stays mounted, so that it keeps what was typed into it. */}
      {drafts.map((draft, index) => (
        <QuickSaveForm
          key={draft.id}
          isOpen={index === 0}
          draft={draft}
          onClose={() => deleteDraft(runtime, draft.id)}
          onSaved={confirmSharedSave}
          onOpenItem={openItem}
        />
      ))}
    </>
  );
}
