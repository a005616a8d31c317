import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** A screen opened by a link has nothing beneath it, and goes to Home instead. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}
