import {useRef} from 'react';

/** Ignores calls while the promise from the previous call is pending, so a double tap acts once. */
export function useExclusiveAction(
  action: (() => unknown) | undefined,
): () => void {
  const isPendingRef = useRef(false);

  return () => {
    if (isPendingRef.current) return;
    const result = action?.();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      result.finally(() => {
        isPendingRef.current = false;
      });
    }
  };
}
