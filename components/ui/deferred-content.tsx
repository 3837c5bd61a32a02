import { useEffect, useState, startTransition, type ReactNode } from 'react';

/**
 * Mounts `children` after the first frame, in an interruptible render, so that the tap that opened
 * a screen is answered at once however much the screen holds.
 */
export function DeferredContent({ children }: { children: ReactNode }) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setIsMounted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isMounted ? children : null;
}
