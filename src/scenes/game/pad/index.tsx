import {useAppSelector} from 'data/redux/hooks';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {useLayout} from '../layout';
import {Actions} from './Actions';
import {Offers} from './Offers';
import {Status} from './Status';

/** Stays mounted while hidden, so that a tap only has to show it. */
function Face(props: {shown: boolean; children: ReactNode}): ReactElement {
  const {pad, gap} = useLayout();
  const spaced = useMemo(() => StyleSheet.create({face: {gap}}).face, [gap]);
  return (
    <View style={[pad, spaced, !props.shown && own.unseen]}>
      {props.children}
    </View>
  );
}

/** The chosen player's actions; otherwise the last entries, a countdown or an offer. */
export function Pad(): ReactElement {
  const acting = useAppSelector(state => state.board.selection !== null);
  return (
    <>
      <Face shown={!acting}>
        <Status />
        <Offers />
      </Face>
      <Face shown={acting}>
        <Actions />
      </Face>
    </>
  );
}

// Only a browser knows `visibility`, which spares it a layout.
const unseen = Platform.select<object>({
  web: {visibility: 'hidden'},
  default: {display: 'none'},
});
const own = StyleSheet.create({unseen});
