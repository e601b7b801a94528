import type {UnknownAction} from '@reduxjs/toolkit';
import {problemsDismissed} from 'data/redux/storageHealth';
import {refusalsDismissed, selectRefusal} from 'data/redux/watchTransfers';
import {commonText} from 'i18n/en/common';
import {storageText} from 'i18n/en/storage';
import {watchText} from 'i18n/en/watch';
import type {ReactElement} from 'react';
import {Key} from '../parts/Key';
import {Message} from '../parts/Message';
import {newsChanged} from '../store/slices';
import {useWatchDispatch, useWatchSelector} from '../store/state';
import type {WatchState} from '../store/state';
import {GameScreen} from './game';
import {StartScreen} from './start';

interface Notice {
  testID: string;
  title: string;
  body: string;
  dismissal: UnknownAction;
}

/** What there is to tell before the next game. */
function noticeOf(state: WatchState): Notice | null {
  const {news, games, storageHealth} = state;
  const [problem] = storageHealth.problems;
  const refusal = selectRefusal(state);
  if (news.result) {
    const {id, homeName, awayName, score} = news.result;
    const waits = games.index.some(game => game.id === id);
    const fate = watchText.result[waits ? 'waiting' : 'delivered'];
    return {
      testID: 'result',
      title: `${homeName} ${score.home}\n${awayName} ${score.away}`,
      body: storageHealth.writeFailing ? watchText.notSaved : fate,
      dismissal: newsChanged({result: null}),
    };
  }
  if (problem) {
    return {
      testID: 'storage-problem',
      title: watchText.storageProblem,
      body: storageText.problem(problem.key, problem.kind),
      dismissal: problemsDismissed(),
    };
  }
  if (refusal) {
    return {
      testID: 'watch-refusal',
      title: watchText.refused.title,
      body: watchText.refused[refusal],
      dismissal: refusalsDismissed(),
    };
  }
  const dismissal = newsChanged({outdated: false});
  return news.outdated
    ? {testID: 'outdated', ...watchText.outdated, dismissal}
    : null;
}

function BetweenGames(): ReactElement {
  const dispatch = useWatchDispatch();
  const paid = useWatchSelector(state => state.setup.paid);
  const notice = useWatchSelector(
    noticeOf,
    (a, b) => a?.title === b?.title && a?.body === b?.body,
  );
  if (notice) {
    const {dismissal, ...words} = notice;
    return (
      <Message {...words}>
        <Key
          label={commonText.ok}
          width="cap"
          testID="dismiss"
          onAct={() => dispatch(dismissal)}
        />
      </Message>
    );
  }
  return paid ? (
    <StartScreen />
  ) : (
    <Message testID="how-to-unlock" {...watchText.locked} />
  );
}

/** Nothing comes before a live game, not even a refund. */
export function Screens(): ReactElement {
  const isLive = useWatchSelector(state => state.live.game !== null);
  return isLive ? <GameScreen /> : <BetweenGames />;
}
