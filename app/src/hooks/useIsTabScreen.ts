import { useNavigationState } from '@react-navigation/native';

export function useIsTabScreen(): boolean {
  return useNavigationState(state => state.type === 'tab');
}
