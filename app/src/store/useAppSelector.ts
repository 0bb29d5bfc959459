import { useSelector } from 'react-redux';
import type { RootState } from './createStore';

export const useAppSelector = useSelector.withTypes<RootState>();
