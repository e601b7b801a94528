import {Choice} from 'components/Choice';
import {Columns} from 'components/Columns';
import {Screen} from 'components/Screen';
import {useOpenDrill} from 'features/study/hooks';
import {LinkRow} from 'features/study/LinkRow';
import {drillsText} from 'i18n/en/study';
import {useState, type ReactElement} from 'react';
import type {StudyProps} from '../types';
import {useDrillRows, type Grouping} from './viewModel';

const GROUPINGS = (['topic', 'article'] as const).map(value => ({
  value,
  label: drillsText[value],
  testID: `by-${value}`,
}));

export function DrillsScene({
  bank,
  route,
}: StudyProps<'StudyDrills'>): ReactElement {
  const {edition} = route.params;
  const [by, setBy] = useState<Grouping>('topic');
  const openDrill = useOpenDrill(bank, edition);
  const rows = useDrillRows(edition, bank.chapters[edition], by).map(
    ({drill, ...row}) => (
      <LinkRow key={row.testID} {...row} onPress={() => openDrill(drill)} />
    ),
  );
  const half = Math.ceil(rows.length / 2);
  return (
    <Screen title={drillsText.title}>
      <Choice
        label={drillsText.by}
        options={GROUPINGS}
        value={by}
        onChange={setBy}
      />
      <Columns>
        <>{rows.slice(0, half)}</>
        <>{rows.slice(half)}</>
      </Columns>
    </Screen>
  );
}
