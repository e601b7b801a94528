import {GameCardRow} from 'features/gameCard';
import {useGameCards} from 'features/gameCard/useGameCards';
import {useAppNavigation} from 'features/navigation/routes';
import type {ReactElement} from 'react';
import {FlatList} from 'react-native';
import {styles} from './styles';

export function PastGames(): ReactElement {
  const navigation = useAppNavigation();
  const {cards, loadMore} = useGameCards();
  return (
    <FlatList
      data={cards}
      initialNumToRender={7}
      onEndReached={loadMore}
      contentContainerStyle={styles.games}
      renderItem={({item: card}) => (
        <GameCardRow
          card={card}
          onPress={() => navigation.navigate('Summary', {gameId: card.id})}
        />
      )}
    />
  );
}
