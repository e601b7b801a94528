import {palette} from 'configuration/palette';
import {StyleSheet} from 'react-native';
import {radius, TARGET} from 'theme/tokens';
import {DIAMETER, GAP, RIM} from '../../parts/geometry';

const tile = {
  height: 76,
  justifyContent: 'center',
  borderRadius: radius.md,
} as const;

export const styles = StyleSheet.create({
  board: {gap: GAP},
  clocks: {...tile, width: 84, borderWidth: 2, backgroundColor: palette.panel},
  stopped: {borderColor: palette.green},
  running: {borderColor: palette.red},
  over: {borderColor: palette.tileEdge},
  status: {flexDirection: 'row', justifyContent: 'center', gap: 5},
  digits: {color: palette.digits},
  held: {color: palette.amber},
  team: {...tile, width: TARGET},
  teamFouls: {flexDirection: 'row', justifyContent: 'center', gap: GAP},
  inBonus: {borderColor: palette.amberEdge},
  bonus: {height: 12, color: palette.amberEdge},
  // Covers all but the key that unlocks, so that nothing under it can be touched.
  shield: {...StyleSheet.absoluteFill},
  unlock: {position: 'absolute', left: (DIAMETER + GAP) / 2, bottom: RIM},
  banner: {
    position: 'absolute',
    top: 0,
    width: DIAMETER,
    height: RIM + TARGET,
    paddingTop: 2 * RIM,
    paddingHorizontal: 38,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
