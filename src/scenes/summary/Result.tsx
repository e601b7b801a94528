import {Panel} from 'components/Panel';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {teamName, TEAMS, type Game, type Team} from 'core/game/model';
import {
  finalScore,
  lastRecordedPeriod,
  periodScore,
  teamFouls,
} from 'core/game/standing';
import {periodLabel} from 'core/rules/periods';
import dayjs from 'dayjs';
import {ScoreTile} from 'features/gameCard/ScoreTile';
import {homeText} from 'i18n/en/home';
import {summaryText} from 'i18n/en/summary';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {styles} from './styles';

interface TableProps {
  game: Game;
  title: string;
  testID: string;
  figure(team: Team, period: number): number;
}

function PeriodTable({game, title, testID, figure}: TableProps): ReactElement {
  const periods = Array.from(
    {length: lastRecordedPeriod(game)},
    (_, at) => at + 1,
  );
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.periods}>
      <View style={styles.fill}>
        <Row style={styles.periodRow}>
          <Text variant="label" colour="muted" style={styles.rowName}>
            {title}
          </Text>
          {periods.map(period => (
            <Text
              key={period}
              variant="label"
              colour="muted"
              style={styles.cell}>
              {periodLabel(game.profileSnapshot, period)}
            </Text>
          ))}
        </Row>
        {TEAMS.map(team => (
          <Row key={team} style={[styles.periodRow, styles.tableRow]}>
            <Text variant="small" numberOfLines={1} style={styles.rowName}>
              {teamName(game, team)}
            </Text>
            {periods.map(period => (
              <Text
                key={period}
                testID={`${testID}-${team}`}
                style={styles.cell}>
                {figure(team, period)}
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
  const date = dayjs(game.createdAt).format(homeText.dateFormat);
  return (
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
          {summaryText.walkover(teamName(game, walkover.loser), walkover.kind)}
        </Text>
      )}
      <PeriodTable
        game={game}
        title={summaryText.byPeriod}
        testID="period-score"
        figure={(team, period) => periodScore(game, period)[team]}
      />
      <PeriodTable
        game={game}
        title={summaryText.teamFouls}
        testID="period-fouls"
        figure={(team, period) => teamFouls(game, team, period)}
      />
    </Panel>
  );
}
