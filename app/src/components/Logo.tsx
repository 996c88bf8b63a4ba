import { Image } from 'react-native';

import icon from '../../assets/logo.png';

export function Logo({ size = 36 }: { size?: number }) {
  return <Image aria-hidden source={icon} style={{ width: size, height: size, borderRadius: size * 0.3 }} />;
}
