import {palette} from 'configuration/palette';
import {PAD} from 'core/report/signature';
import {StyleSheet} from 'react-native';
import {opacity, radius, space, TARGET} from 'theme/tokens';

export const styles = StyleSheet.create({
  pad: {
    aspectRatio: PAD.width / PAD.height,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: palette.paper,
  },
  ink: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  line: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    top: '76%',
    borderTopWidth: 1,
    borderTopColor: palette.textMuted,
    pointerEvents: 'none',
  },
  prompt: {color: palette.tileEdge, paddingTop: space.xs},
  patterns: {gap: space.sm},
  pattern: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  patternName: {flex: 1},
  rhythm: {flexDirection: 'row', height: space.md},
  buzz: {borderRadius: 2, backgroundColor: palette.digits},
  pressed: {opacity: opacity.pressed, transform: [{scale: 0.98}]},
});
