import {palette} from 'configuration/palette';
import {StyleSheet} from 'react-native';
import {radius, space, TARGET} from 'theme/tokens';

const DISC = 200;
const TICK = 22;

export const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    gap: space.lg,
    overflow: 'hidden',
  },
  roomyCard: {gap: space.xl, padding: space.xl},
  wideCard: {
    maxWidth: 820,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xl,
  },
  disc: {
    position: 'absolute',
    top: -DISC / 2.5,
    width: DISC,
    height: DISC,
    borderRadius: radius.pill,
    backgroundColor: palette.glow,
  },
  discRight: {right: -DISC / 3},
  discLeft: {left: -DISC / 3},
  stack: {gap: space.md},
  roomy: {gap: space.lg},
  half: {flex: 1},
  benefits: {gap: space.sm},
  benefit: {flex: 1},
  tick: {
    minWidth: TICK,
    minHeight: TICK,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
  buy: {minHeight: TARGET + space.sm},
});
