import {Figure} from 'components/Figure';
import type {Game} from 'core/game/model';
import {useLiveGame} from 'features/liveClock';
import type {ComponentProps, ReactElement} from 'react';

interface Props extends ComponentProps<typeof Figure> {
  read(game: Game): string | number;
}

/** A value that redraws by itself, and leaves the control round it alone. */
export function LiveFigure({read, ...figure}: Props): ReactElement {
  return <Figure {...figure}>{useLiveGame(read)}</Figure>;
}
