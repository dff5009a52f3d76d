import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';

/** Returns a function that closes the calling screen. A double tap closes no second screen. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  // With a target, the action pops the screen that dispatches it, and not whichever is on top.
  return () => navigation.dispatch((stack) => ({ ...StackActions.pop(), target: stack.key }));
}
