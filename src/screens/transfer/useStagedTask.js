import { useEffect, useRef, useState } from 'react';

/** Runs one long task at a time, and shows its progress, its result or its failure as a `stage`. */
export function useStagedTask() {
  const [stage, setStage] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** `performTask({ onProgress, signal })` resolves with the next stage. */
  async function runTask(taskFields, performTask) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();

    function showProgress(progress) {
      setStage({ name: 'progress', ...taskFields, progress });
    }
    showProgress(0);
    try {
      setStage(
        await performTask({ onProgress: showProgress, signal: controllerRef.current.signal }),
      );
    } catch (error) {
      setStage({ name: 'failure', ...taskFields, error });
    } finally {
      controllerRef.current = null;
    }
  }

  function closeStage() {
    if (controllerRef.current) controllerRef.current.abort();
    else setStage(null);
  }

  return { stage, runTask, closeStage };
}
