import { useEffect, useMemo, useState } from 'react';

/**
 * The first of those items, and `step` more in each later task. All at once they would keep the
 * link's heartbeat waiting, and a transition would not do: each reading makes React start it over.
 */
export function useGrowing<Item>(items: Item[], first: number, step: number): Item[] {
  const [count, setCount] = useState(first);
  const isWhole = count >= items.length;
  useEffect(() => {
    if (isWhole || step === 0) return;
    const timer = setTimeout(() => setCount(count + step));
    return () => clearTimeout(timer);
  }, [count, isWhole, step]);
  return useMemo(() => items.slice(0, count), [items, count]);
}
