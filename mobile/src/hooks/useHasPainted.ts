import { useEffect, useState } from 'react';

/** Returns false until a frame has been painted with `isReady` set, so that less urgent work can follow that frame. */
export const useHasPainted = (isReady = true): boolean => {
  const [hasPainted, setHasPainted] = useState(false);

  useEffect(() => {
    if (isReady) {
      const frameId = requestAnimationFrame(() => setHasPainted(true));
      return () => cancelAnimationFrame(frameId);
    }
  }, [isReady]);

  return hasPainted;
};
