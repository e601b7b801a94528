import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TARGET} from 'theme/tokens';
import {GAP, RIM, WIDTH} from './geometry';
import {Label, type LabelSize} from './Label';

type Children = {children: ReactNode};

export function KeyRow({children}: Children): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

interface PadProps extends Children {
  title: string;
  titleID?: string;
  titleSize?: LabelSize;
  /** One or two keys at the bottom. */
  foot: ReactNode;
}

/** A title over two rows of keys. */
export function Pad(props: PadProps): ReactElement {
  const {title, titleID, titleSize = 'word', foot, children} = props;
  return (
    <View style={styles.pad}>
      <Label
        size={titleSize}
        role="heading"
        testID={titleID}
        style={styles.title}>
        {title}
      </Label>
      <View style={styles.keys}>{children}</View>
      <KeyRow>{foot}</KeyRow>
    </View>
  );
}

interface GridProps extends Children {
  head: ReactNode;
  foot: ReactNode;
}

/** Twelve narrow keys, the most that a circle holds: two, eight and two. */
export function Grid({head, foot, children}: GridProps): ReactElement {
  return (
    <>
      <KeyRow>{head}</KeyRow>
      <View style={styles.grid}>{children}</View>
      <KeyRow>{foot}</KeyRow>
    </>
  );
}

const wrapped = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  justifyContent: 'center',
  alignContent: 'center',
} as const;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: GAP,
    minHeight: TARGET,
  },
  pad: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: GAP,
    paddingBottom: RIM,
  },
  title: {maxWidth: 116, marginBottom: 4},
  // A point to spare in each width, or rounding to pixels could wrap a row early.
  keys: {...wrapped, gap: GAP, width: WIDTH.full + 1, height: 2 * TARGET + GAP},
  grid: {...wrapped, width: 4 * TARGET + 1, height: 2 * TARGET},
});
