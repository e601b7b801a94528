import {Columns} from 'components/Columns';
import {Panel} from 'components/Panel';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {openIds} from 'core/study/catalogue';
import {rankChapters, strengthOf} from 'core/study/strength';
import {Bar} from 'features/study/Bar';
import {useOpenDrill, useProgress} from 'features/study/hooks';
import {LinkRow} from 'features/study/LinkRow';
import {progressText, studyText} from 'i18n/en/study';
import type {ReactElement} from 'react';
import type {StudyProps} from '../types';
import {Attempts} from './Attempts';

export function ProgressScene({
  bank,
  route,
}: StudyProps<'StudyProgress'>): ReactElement {
  const {edition} = route.params;
  const chapters = bank.chapters[edition];
  const {cards} = useProgress(edition);
  const openDrill = useOpenDrill(bank, edition);
  const overall = strengthOf(openIds(chapters, true), cards);
  const ranked = rankChapters(chapters, cards);
  const begun = overall.right + overall.wrong > 0;

  const articles = (kind: 'weak' | 'strong'): ReactElement => (
    <Panel title={progressText[kind].title} testID={`${kind}-articles`}>
      {ranked[kind].length === 0 && (
        <Text colour="muted">{progressText[kind].none}</Text>
      )}
      {ranked[kind].map(({chapter: {file, number, title}, ...strength}) => (
        <LinkRow
          key={file}
          title={studyText.chapter(number, title)}
          detail={studyText.strength(strength)}
          bar={{...strength, total: strength.right + strength.wrong}}
          onPress={() => openDrill({by: 'article', file})}
        />
      ))}
    </Panel>
  );
  return (
    <Screen title={progressText.title}>
      <Columns>
        <>
          <Panel title={studyText.edition(edition)}>
            <Bar {...overall} />
            <Text colour={begun ? 'normal' : 'muted'}>
              {begun ? studyText.strength(overall) : progressText.notBegun}
            </Text>
          </Panel>
          <Attempts edition={edition} />
        </>
        {begun && (
          <>
            {articles('weak')}
            {articles('strong')}
          </>
        )}
      </Columns>
    </Screen>
  );
}
