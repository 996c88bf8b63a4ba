import { useWindowDimensions } from 'react-native';

export function useBreakpoint() {
  const { width } = useWindowDimensions();
  return { isPhone: width < 768, isDesktop: width >= 1024 };
}
