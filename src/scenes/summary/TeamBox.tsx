import {Button} from 'components/Button';
import {Panel} from 'components/Panel';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import type {Game, GameEvent, Player, Team} from 'core/game/model';
import {teamBox} from 'core/report/boxScore';
import {entryText} from 'i18n/en/entries';
import {gameText} from 'i18n/en/game';
import {summaryText} from 'i18n/en/summary';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {styles} from './styles';

interface LineProps {
  number?: string;
  name: string;
  points?: number;
  fouls?: string;
  out?: boolean;
  testID: string;
}

function Line(props: LineProps): ReactElement {
  const {number, name, points, fouls, out, testID} = props;
  return (
    <Row style={[styles.tableRow, styles.playerRow]}>
      <Text variant="strong" style={styles.number}>
        {number}
      </Text>
      <Text variant="small" style={styles.fill}>
        {name}
      </Text>
      <Text variant="strong" testID={`points-${testID}`} style={styles.points}>
        {points}
      </Text>
      <Text
        colour={out ? 'error' : 'normal'}
        testID={`fouls-${testID}`}
        style={styles.fouls}>
        {fouls}
      </Text>
    </Row>
  );
}

/** Such as "3 (T1) OUT": personal fouls need no mention. */
function foulsText(count: number, entries: GameEvent[], mark: string): string {
  const kinds = entries.map(foul => foul.foulKind).filter(kind => kind !== 'P');
  return [count, kinds.length > 0 && `(${kinds.join(' ')})`, mark]
    .filter(part => part !== false && part !== '')
    .join(' ');
}

interface Props {
  game: Game;
  team: Team;
  /** With no player, to add one. */
  onEdit(player?: Player): void;
}

export function TeamBox({game, team, onEdit}: Props): ReactElement {
  const box = teamBox(game, team);
  const {benchFouls, coachDisqualified, timeouts, carriedTimeouts} = box;
  return (
    <Panel title={box.name}>
      <View>
        <Row style={styles.periodRow}>
          <Text variant="label" colour="muted" style={styles.fill}>
            {summaryText.player}
          </Text>
          <Text variant="label" colour="muted" style={styles.points}>
            {summaryText.points}
          </Text>
          <Text variant="label" colour="muted" style={styles.fouls}>
            {summaryText.fouls}
          </Text>
        </Row>
        {box.players.map(player => {
          const {id, number, name, points, out} = player;
          const mark = summaryText.outMark(out, player.disqualified);
          const fouls = foulsText(player.fouls, player.foulEntries, mark);
          return (
            <Pressable
              key={id}
              role="button"
              accessibilityHint={summaryText.editPlayer}
              testID={`edit-player-${team}-${number}`}
              onPress={() => onEdit(player)}
              style={({pressed}) => pressed && styles.pressed}>
              <Line
                number={number}
                name={name ?? ''}
                points={points}
                fouls={fouls}
                out={out}
                testID={`${team}-${number}`}
              />
            </Pressable>
          );
        })}
        {box.unassignedPoints > 0 && (
          <Line
            name={summaryText.noPlayer}
            points={box.unassignedPoints}
            testID={`${team}-none`}
          />
        )}
        {benchFouls.length > 0 && (
          <Line
            name={summaryText.bench}
            fouls={foulsText(
              benchFouls.length,
              benchFouls,
              coachDisqualified ? summaryText.coachOut : '',
            )}
            out={coachDisqualified}
            testID={`${team}-bench`}
          />
        )}
      </View>
      <Text variant="small" colour="muted">
        {summaryText.timeouts(
          timeouts.map(taken => entryText.stamp(game, taken)),
          carriedTimeouts.length,
        )}
      </Text>
      <Button icon="plus" label={gameText.addPlayer} onPress={() => onEdit()} />
    </Panel>
  );
}
