import { SlideOutDown } from 'react-native-reanimated';

import { Overlay } from './Overlay';
import { SheetPanel } from './SheetPanel';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import { DURATIONS_MS } from '../../theme/metrics';

const EXITING = SlideOutDown.duration(DURATIONS_MS.normal);

/**
 * A modal bottom sheet whose children are mounted only while `isOpen`. `onClose` is a request: the
 * sheet stays, or returns after a drag, unless `isOpen` becomes false. With `hasChanges` the user
 * confirms first. The remaining props go to SheetPanel.
 */
export function Sheet({ isOpen, onClose, hasChanges = false, ...panelProps }) {
  const confirmDiscard = useConfirmDiscard();

  async function requestClose() {
    if (!hasChanges || (await confirmDiscard())) onClose();
  }

  if (!isOpen) return null;
  return (
    <Overlay onDismiss={requestClose} hasChanges={hasChanges} exiting={EXITING}>
      <SheetPanel onRequestClose={requestClose} {...panelProps} />
    </Overlay>
  );
}
