import {useAppSelector} from 'data/redux/hooks';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useLayout} from '../layout';
import {styles} from '../styles';
import {Actions} from './Actions';
import {Offers} from './Offers';
import {Status} from './Status';

/** The chosen player's actions; otherwise the last entries, a countdown or an offer. */
export function Pad(): ReactElement {
  const {pad, gap} = useLayout();
  const acting = useAppSelector(state => state.board.selection !== null);
  // Both faces stay mounted, so that a tap only shows one and hides the other.
  return (
    <>
      <View style={[pad, {gap}, acting && styles.hidden]}>
        <Status />
        <Offers />
      </View>
      <View style={[pad, {gap}, !acting && styles.hidden]}>
        <Actions />
      </View>
    </>
  );
}
