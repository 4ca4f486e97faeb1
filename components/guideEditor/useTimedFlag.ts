import {useCallback, useEffect, useState} from 'react';

/** Returns `[isSet, setFlag]`. The flag resets `durationMs` after it is set. `setFlag` keeps its identity. */
export function useTimedFlag(durationMs: number): [boolean, () => void] {
  const [isSet, setIsSet] = useState(false);

  useEffect(() => {
    if (!isSet) {
      return undefined;
    }
    const timeout = setTimeout(() => setIsSet(false), durationMs);
    return () => clearTimeout(timeout);
  }, [durationMs, isSet]);

  return [isSet, useCallback(() => setIsSet(true), [])];
}
