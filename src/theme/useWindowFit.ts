import {useWindowDimensions} from 'react-native';
import {
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import {space} from './tokens';

export interface WindowFit {
  /** The window less its safe areas. */
  width: number;
  height: number;
  insets: EdgeInsets;
  landscape: boolean;
  size: 'phone' | 'medium' | 'wide';
  /** The page's side margin. */
  gutter: number;
}

export function useWindowFit(): WindowFit {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const size = width >= 960 ? 'wide' : width >= 600 ? 'medium' : 'phone';
  return {
    width,
    height,
    insets,
    landscape: width > height,
    size,
    gutter: size === 'wide' ? space.xl : space.md,
  };
}
