import {Panel} from 'components/Panel';
import {Row} from 'components/Row';
import {Text, TextGrowth} from 'components/Text';
import {teamName, TEAMS, type Game, type Team} from 'core/game/model';
import {finalScore, periodScore, teamFouls} from 'core/game/standing';
import {boxScoreOf, type BoxScore} from 'core/report/boxScore';
import {periodLabel} from 'core/rules/periods';
import dayjs from 'dayjs';
import {ScoreTile} from 'features/gameCard/ScoreTile';
import {homeText} from 'i18n/en/home';
import {summaryText} from 'i18n/en/summary';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useWindowFit} from 'theme/useWindowFit';
import {styles} from './styles';

const NAME_WIDTH = {phone: 84, medium: 200, wide: 280};
const CELL_WIDTH = 28;
/** Keeps four periods in view on the smallest phone. */
const GROWTH = 1.3;

interface TableProps {
  game: Game;
  periods: BoxScore['periods'];
  title: string;
  testID: string;
  figure(team: Team, period: number): number;
}

function PeriodTable({
  game,
  periods,
  title,
  testID,
  figure,
}: TableProps): ReactElement {
  const {size, fontScale} = useWindowFit();
  const scale = Math.min(fontScale, GROWTH);
  const rowName = {width: NAME_WIDTH[size] * scale};
  const cell = [styles.cell, {minWidth: CELL_WIDTH * scale}];
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.periods}>
      <View style={styles.fill}>
        <Row style={styles.periodRow}>
          <Text variant="label" colour="muted" style={rowName}>
            {title}
          </Text>
          {periods.map(({period}) => (
            <Text key={period} variant="label" colour="muted" style={cell}>
              {periodLabel(game.profileSnapshot, period)}
            </Text>
          ))}
        </Row>
        {TEAMS.map(team => (
          <Row key={team} style={[styles.periodRow, styles.tableRow]}>
            <Text variant="small" numberOfLines={1} style={rowName}>
              {teamName(game, team)}
            </Text>
            {periods.map(({period, recorded}) => (
              <Text key={period} testID={`${testID}-${team}`} style={cell}>
                {recorded ? figure(team, period) : '–'}
              </Text>
            ))}
          </Row>
        ))}
      </View>
    </ScrollView>
  );
}

export function Result({game}: {game: Game}): ReactElement {
  const score = finalScore(game);
  const {walkover, profileSnapshot: profile} = game;
  const {periods} = boxScoreOf(game);
  const date = dayjs(game.createdAt).format(homeText.dateFormat);
  return (
    <TextGrowth value={GROWTH}>
      <Panel testID="box-score">
        <Text variant="label" colour="muted">
          {[date, profile.name, profile.edition].join(' · ')}
        </Text>
        {TEAMS.map(team => (
          <Row key={team}>
            <Text variant="title" style={styles.fill}>
              {teamName(game, team)}
            </Text>
            <ScoreTile
              large
              points={score[team]}
              colour={game[`${team}Colour`]}
              testID={`score-${team}`}
            />
          </Row>
        ))}
        {walkover && (
          <Text colour="gold">
            {summaryText.walkover(
              teamName(game, walkover.loser),
              walkover.kind,
            )}
          </Text>
        )}
        <PeriodTable
          game={game}
          periods={periods}
          title={summaryText.byPeriod}
          testID="period-score"
          figure={(team, period) => periodScore(game, period)[team]}
        />
        <PeriodTable
          game={game}
          periods={periods}
          title={summaryText.teamFouls}
          testID="period-fouls"
          figure={(team, period) => teamFouls(game, team, period)}
        />
      </Panel>
    </TextGrowth>
  );
}
