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
  /** By how much text fits across, so that a large system font stacks columns. */
  size: 'phone' | 'medium' | 'wide';
  fontScale: number;
  /** The page's side margin. */
  gutter: number;
}

export function useWindowFit(): WindowFit {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const room = width / Math.max(1, window.fontScale);
  const size = room >= 960 ? 'wide' : room >= 600 ? 'medium' : 'phone';
  return {
    width,
    height,
    insets,
    landscape: width > height,
    size,
    fontScale: window.fontScale,
    gutter: size === 'wide' ? space.xl : space.md,
  };
}
