import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { findCurrentPosition } from '../../store/location';

/** Returns `[locate, isLocating]`. `locate` asks for permission and passes a fix to `onPosition`. */
export function useLocateAction(onPosition) {
  const device = useDevice();
  const showToast = useToast();

  return useAction(async () => {
    try {
      await onPosition(await findCurrentPosition(device));
    } catch (error) {
      if (error.reason !== 'blocked') throw error;
      showToast({
        message: error.message,
        variant: 'error',
        action: { label: 'Settings', onPress: () => device.system.openSettings() },
      });
    }
  });
}
