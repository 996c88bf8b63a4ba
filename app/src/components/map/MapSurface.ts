import { Platform } from 'react-native';

import { DeviceMap } from './DeviceMap';
import { DrawnMap } from './DrawnMap';

// Android's map component crashes without a key.
export const MapSurface = Platform.OS === 'android' && !process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY ? DrawnMap : DeviceMap;
