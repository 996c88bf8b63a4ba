import { useDispatch, useSelector } from 'react-redux';

import type { RootState, StoreDispatch } from '.';

export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();
export const useStoreSelector = useSelector.withTypes<RootState>();

export const useIsOnline = () => useStoreSelector((state) => state.connection.isOnline);
