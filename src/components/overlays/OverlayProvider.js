import { useCallback, useRef, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { OverlayHost } from './Overlay';
import { Toast } from './Toast';
import { ConfirmContext } from '../../hooks/useConfirm';
import { ToastContext } from '../../hooks/useToast';

/** Hosts sheets, dialogs and toasts. Their content sees only the contexts above this provider. */
export function OverlayProvider({ children }) {
  const { toast, showToast, hideToast, hideNonErrorToast } = useToastState();
  const { request, requestConfirmation } = useConfirmationState();

  return (
    <ToastContext value={showToast}>
      <ConfirmContext value={requestConfirmation}>
        <OverlayHost onOverlayOpen={hideNonErrorToast}>
          {children}
          {request && <ConfirmDialog key={request.title} {...request} />}
        </OverlayHost>
        {toast && <Toast key={toast.id} {...toast.options} onHide={hideToast} />}
      </ConfirmContext>
    </ToastContext>
  );
}

function useToastState() {
  const [toast, setToast] = useState(null);
  const lastIdRef = useRef(0);

  const showToast = useCallback((options) => {
    lastIdRef.current += 1;
    setToast({ id: lastIdRef.current, options });
  }, []);
  const hideToast = useCallback(() => setToast(null), []);
  // An earlier toast would cover the bottom controls of a sheet that opens.
  const hideNonErrorToast = useCallback(
    () =>
      setToast((currentToast) => (currentToast?.options.variant === 'error' ? currentToast : null)),
    [],
  );

  return { toast, showToast, hideToast, hideNonErrorToast };
}

function useConfirmationState() {
  const [request, setRequest] = useState(null);
  const resolveRef = useRef(null);

  const requestConfirmation = useCallback((options) => {
    // A new request dismisses an open one, so a double tap is confirmed only once.
    resolveRef.current?.(null);

    return new Promise((resolve) => {
      function handleChoice(choice) {
        setRequest(null);
        resolve(choice);
      }
      resolveRef.current = resolve;
      setRequest({ ...options, onChoose: handleChoice });
    });
  }, []);

  return { request, requestConfirmation };
}
