import {teamName, type Team} from 'core/game/model';
import {parseShirtNumber} from 'core/game/roster';
import {foulState, rosterOf} from 'core/game/standing';
import {playerTotals} from 'core/game/totals';
import {useLiveGame} from 'features/liveClock';
import {commonText} from 'i18n/en/common';
import {watchText} from 'i18n/en/watch';
import {useState, type ReactElement} from 'react';
import {BackKey, Key, MoreKey} from '../../parts/Key';
import {Grid} from '../../parts/Pad';
import {usePages} from '../../parts/usePages';
import type {Controls, Purpose} from './viewModel';

const text = watchText.shirt;
const FOUL_TONES = {clear: 'plain', warning: 'amber', out: 'red'} as const;

interface NumberPadProps {
  /** Takes the place of OK until a digit is typed. */
  alternative: ReactElement | null;
  onPick(number: string): void;
  onBack(): void;
}

function NumberPad(props: NumberPadProps): ReactElement {
  const {alternative, onPick, onBack} = props;
  const [typed, setTyped] = useState('');
  const number = parseShirtNumber(typed);
  const digits = (row: string): ReactElement[] =>
    [...row].map(digit => (
      <Key
        key={digit}
        label={digit}
        size="figure"
        width="narrow"
        testID={`digit-${digit}`}
        // A third digit starts again, which is quicker than erasing two.
        onAct={() => setTyped(typed.length < 2 ? typed + digit : digit)}
      />
    ));
  return (
    <Grid
      head={
        <>
          {typed ? (
            <Key
              label={text.erase}
              width="narrow"
              testID="erase"
              onAct={() => setTyped(typed.slice(0, -1))}
            />
          ) : (
            <BackKey onAct={onBack} />
          )}
          {(!typed && alternative) || (
            <Key
              label={typed || '#'}
              hint={commonText.ok}
              size="figure"
              width="narrow"
              tone={number === null ? 'plain' : 'green'}
              disabled={number === null}
              testID="confirm"
              onAct={() => number !== null && onPick(number)}
            />
          )}
        </>
      }
      foot={digits('90')}>
      {digits('12345678')}
    </Grid>
  );
}

interface Props {
  team: Team;
  purpose: Purpose;
  controls: Controls;
}

/** The numbers that the team has used, then the pad for any other. */
export function ShirtPicker({team, purpose, controls}: Props): ReactElement {
  const game = useLiveGame(live => live);
  const [typing, setTyping] = useState(false);
  const {shown, turn} = usePages(rosterOf(game, team), 8);

  function pick(number: string): void {
    if (typeof purpose === 'string') {
      controls.open({name: purpose, team, number});
    } else {
      controls.playForShirt(team, number, playerId => ({
        type: 'correct',
        eventId: purpose.eventId,
        changes: {playerId},
      }));
    }
  }

  const bench =
    purpose === 'foul' ? (
      <Key
        label={text.bench}
        width="narrow"
        testID={`bench-${team}`}
        onAct={() => controls.open({name: 'foul', team, number: null})}
      />
    ) : null;
  if (typing || shown.length === 0) {
    const back = typing ? () => setTyping(false) : controls.close;
    return <NumberPad alternative={bench} onPick={pick} onBack={back} />;
  }
  return (
    <Grid
      head={
        <>
          <BackKey onAct={controls.close} />
          <Key
            label={text.other}
            hint={teamName(game, team)}
            spoken={text.otherSpoken}
            width="narrow"
            tone="white"
            testID="other-number"
            onAct={() => setTyping(true)}
          />
        </>
      }
      foot={
        <>
          {bench}
          {turn && <MoreKey onAct={turn} />}
        </>
      }>
      {shown.map(({id, number}) => {
        const {fouls, out} = playerTotals(game, id);
        return (
          <Key
            key={id}
            label={number}
            hint={text.fouls(fouls, out)}
            hintID={`fouls-${team}-${number}`}
            size="figure"
            width="narrow"
            tone={FOUL_TONES[foulState(game, id)]}
            testID={`player-${team}-${number}`}
            onAct={() => pick(number)}
          />
        );
      })}
    </Grid>
  );
}
