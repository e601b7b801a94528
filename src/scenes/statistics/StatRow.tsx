import {Text} from 'components/Text';
import {MEASURES, type Measure, type StatLine} from 'core/report/statistics';
import {statisticsText} from 'i18n/en/statistics';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {useWindowFit} from 'theme/useWindowFit';
import {FIGURE_SCALE, styles} from './styles';

export function Bar({share}: {share: number}): ReactElement {
  return (
    <View style={styles.track}>
      <View
        testID="stat-bar"
        style={[styles.bar, {width: `${100 * share}%`}]}
      />
    </View>
  );
}

interface Props {
  line: StatLine;
  measure: Measure;
  top: number;
  /** A team's row leads to its players. */
  onOpen(team: StatLine): void;
}

export function StatRow({line, measure, top, onOpen}: Props): ReactElement {
  const name = statisticsText.name(line);
  const detail = line.player && statisticsText.detail(line);
  const spoken = [name, detail, statisticsText.figures(line)].filter(Boolean);
  const row = {'aria-label': spoken.join(', '), testID: 'stat-row'};
  // Large text leaves no room for a name beside its figures.
  const stacked = useWindowFit().fontScale > FIGURE_SCALE;
  const content = (
    <>
      <View style={[styles.cells, stacked && styles.stackedCells]}>
        <View style={stacked ? styles.stackedName : styles.name}>
          <Text variant="strong">{name}</Text>
          {detail !== null && (
            <Text variant="small" colour="muted" numberOfLines={1}>
              {detail}
            </Text>
          )}
        </View>
        {MEASURES.map(own => (
          <Text
            key={own}
            variant="small"
            colour={own === measure ? 'gold' : 'normal'}
            maxFontSizeMultiplier={FIGURE_SCALE}
            style={[styles.column, styles.figure]}>
            {line[own]}
          </Text>
        ))}
      </View>
      <Bar share={line[measure] / top} />
    </>
  );
  return line.player ? (
    <View {...row} accessible role="group" style={styles.row}>
      {content}
    </View>
  ) : (
    <Pressable
      {...row}
      role="button"
      onPress={() => onOpen(line)}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}>
      {content}
    </Pressable>
  );
}
