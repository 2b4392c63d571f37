import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppStore } from '@/store';
import type { RootState } from '@/store/reducer';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.launch.isOnline);
}
