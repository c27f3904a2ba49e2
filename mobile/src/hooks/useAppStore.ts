import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppStore } from '../redux/store';
import type { AppDispatch, RootState } from '../redux/types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();
