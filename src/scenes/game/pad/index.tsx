import {useAppSelector} from 'data/redux/hooks';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../layout';
import {Actions} from './Actions';
import {Offers} from './Offers';
import {Status} from './Status';

/** Stays mounted and laid out while hidden, so that a tap has only to paint it. */
function Face(props: {shown: boolean; children: ReactNode}): ReactElement {
  const {pad, gap} = useLayout();
  return (
    <View
      aria-hidden={!props.shown}
      style={[pad, {gap}, !props.shown && own.unseen]}>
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

// Only a browser knows `visibility`, where it also keeps the keyboard out.
const unseen = {
  opacity: 0,
  pointerEvents: 'none',
  visibility: 'hidden',
} as const;
const own = StyleSheet.create({unseen});
