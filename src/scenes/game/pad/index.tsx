import {palette} from 'configuration/palette';
import {useAppSelector} from 'data/redux/hooks';
import {useMemo, type ReactElement} from 'react';
import {Platform, StyleSheet, View, type ViewStyle} from 'react-native';
import {useLayout} from '../layout';
import {Actions} from './Actions';
import {Offers} from './Offers';
import {Status} from './Status';

/** Stays mounted while hidden, so that a tap only has to show it. */
function ActionsFace({face}: {face: ViewStyle[]}): ReactElement {
  const acting = useAppSelector(state => state.board.selection !== null);
  return (
    <View style={[face, acting ? own.covering : own.unseen]}>
      <Actions />
    </View>
  );
}

/** The last entries, a countdown or an offer; over them, the chosen player's actions. */
export function Pad(): ReactElement {
  const {pad, gap} = useLayout();
  const face = useMemo(
    () => [pad, StyleSheet.create({rows: {gap}}).rows],
    [pad, gap],
  );
  return (
    <>
      <View style={face}>
        <Status />
        <Offers />
      </View>
      <ActionsFace face={face} />
    </>
  );
}

const own = StyleSheet.create({
  covering: {backgroundColor: palette.page},
  // Only a browser knows `visibility`, which spares it a layout.
  unseen: Platform.select<object>({
    web: {visibility: 'hidden'},
    default: {display: 'none'},
  }),
});
