import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {palette} from 'configuration/palette';
import type {GameCard} from 'core/game/card';
import {teamName, TEAMS} from 'core/game/model';
import dayjs from 'dayjs';
import {homeText} from 'i18n/en/home';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {opacity, radius, space} from 'theme/tokens';
import {ScoreTile} from './ScoreTile';

interface Props {
  card: GameCard;
  onPress(): void;
  /** Buttons beside the card. */
  children?: ReactNode;
}

export function GameCardRow({card, onPress, children}: Props): ReactElement {
  const live = card.status === 'live';
  return (
    <Row style={[styles.card, live && styles.live]}>
      <Pressable
        role="button"
        testID="game-row"
        onPress={() => onPress()}
        style={({pressed}) => [styles.body, pressed && styles.pressed]}>
        <Row wrap style={styles.caption}>
          <Text variant="label" colour="muted">
            {dayjs(card.createdAt).format(homeText.dateFormat)}
          </Text>
          <Text variant="label" colour={live ? 'good' : 'muted'}>
            {homeText.status(card)}
          </Text>
        </Row>
        {TEAMS.map(team => (
          <Row key={team}>
            <Text variant="heading" numberOfLines={1} style={styles.name}>
              {teamName(card, team)}
            </Text>
            <ScoreTile
              points={card.score[team]}
              colour={card[`${team}Colour`]}
            />
          </Row>
        ))}
      </Pressable>
      {children && <View style={styles.actions}>{children}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: palette.tileEdge,
    backgroundColor: palette.console,
  },
  live: {borderColor: palette.greenEdge},
  body: {flex: 1, gap: space.xs},
  caption: {justifyContent: 'space-between', rowGap: 0},
  name: {flex: 1},
  actions: {gap: space.xs},
  pressed: {opacity: opacity.pressed},
});
