import { useCallback, useEffect, useRef } from 'react';

/** Returns a stable function that tells an asynchronous handler whether its component still exists. */
export function useIsMounted(): () => boolean {
  const isMountedRef = useRef(true);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return useCallback(() => isMountedRef.current, []);
}
