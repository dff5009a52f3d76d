import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** Runs `query`, which must be memoised, now and whenever the screen gains focus. */
export function useHistoryQuery<Result>(query: () => Result): Result {
  const [result, setResult] = useState(query);
  useFocusEffect(useCallback(() => setResult(query()), [query]));
  return result;
}
