import { router, useNavigation } from 'expo-router';

/** Returns a function that closes the calling screen. A repeated call closes no second screen. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
