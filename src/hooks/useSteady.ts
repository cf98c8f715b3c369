import { useEffect, useState } from 'react';

/** Follows `value`, but only once it has stayed the same for `forMs`. */
export function useSteady<Value>(value: Value, forMs: number): Value {
  const [steady, setSteady] = useState(value);
  useEffect(() => {
    if (value === steady) return undefined;
    const timer = setTimeout(() => setSteady(value), forMs);
    return () => clearTimeout(timer);
  }, [value, steady, forMs]);
  return steady;
}
