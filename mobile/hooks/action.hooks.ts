import { useRef, useState } from 'react';
import { showFailure } from '@/utils/show-failure';

export type Action = () => unknown;

/** Runs a press. While its promise is pending further presses do nothing, and a failure is shown. */
export function useAction(action: Action | undefined) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  function run(): void {
    if (running.current) return;
    const outcome = action?.();
    if (!(outcome instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    outcome.catch(showFailure).finally(() => {
      running.current = false;
      setBusy(false);
    });
  }
  return { run, busy };
}
