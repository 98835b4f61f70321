import { useEffect, useState } from 'react';

/** Returns true once `condition` has been true for `durationMs` without interruption. */
export function useHasLasted(condition, durationMs) {
  const [hasLasted, setHasLasted] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasLasted(condition), condition ? durationMs : 0);
    return () => clearTimeout(timer);
  }, [condition, durationMs]);

  return condition && hasLasted;
}
