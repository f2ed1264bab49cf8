import { t } from '@lingui/core/macro';
import { Fragment, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { details } from '../../../model/basics/format.js';
import { layout } from '../../../styles/shared.js';
import { useTheme } from '../../../styles/theme.js';
import { TARGET, radius, space, tint } from '../../../styles/tokens.js';
import { categoryName } from '../../../viewmodel/language/vocabulary.js';
import Touch from '../../common/Touch.jsx';
import { COLUMN_TEXT_SCALE, useChart, useColumns } from '../chartLayout.js';
import { spoken } from '../measureWords.js';
import PointEntries from './PointEntries.jsx';
import { RatingAxis, RatingColumn, RatingLine } from './RatingMarks.jsx';
import { meanText } from './ratingWords.js';

/** A point with ratings or notes is a button. A gap is only described, since there is nothing behind it. */
const Point = ({ track, point, selected, onToggle, style, children }) => {
  const { categoryColors } = useTheme();
  const label = spoken(`${categoryName(track)}, ${point.name}`, meanText(point.ratings), point.detail);
  if (point.entries.length === 0) {
    return (
      <View accessible role="img" aria-label={label} style={style}>
        {children}
      </View>
    );
  }
  const wash = selected && { backgroundColor: tint(categoryColors[track]) };
  return (
    <Touch label={label} selected={selected} onPress={() => onToggle(point.key)} style={[style, wash]}>
      {children}
    </Touch>
  );
};

/**
 * The average and range of each of `points`. Tapping one lists its entries, which are `dated` if they span days,
 * until the `periodKey` changes. Points are keyed by place, so that another period reuses the views.
 */
const RatingChart = ({ track, periodKey, points, inRows = false, dated = false }) => {
  const { categoryColors, colors, type } = useTheme();
  const chart = useChart();
  const columns = useColumns();
  const [tapped, setTapped] = useState(null);
  const openKey = tapped?.periodKey === periodKey ? tapped.key : null;
  const open = points.find((point) => point.key === openKey && point.entries.length > 0);
  const entries = open && <PointEntries track={track} point={open} dated={dated} />;
  const color = categoryColors[track];
  const handleToggle = (key) => setTapped(key === openKey ? null : { periodKey, key });
  const propsOf = (point) => ({ track, point, selected: point === open, onToggle: handleToggle });

  if (columns && !inRows) {
    return (
      <View style={layout.stack}>
        <View style={columns}>
          <RatingAxis />
          {points.map((point, place) => (
            <Point key={place} {...propsOf(point)} style={[chart.column, styles.column]}>
              <RatingColumn ratings={point.ratings} color={color} />
              <Text maxFontSizeMultiplier={COLUMN_TEXT_SCALE} style={[chart.label, point.ratings && chart.value]}>
                {point.ratings || point.entries.length === 0 ? meanText(point.ratings) : t`Note`}
              </Text>
              <Text maxFontSizeMultiplier={COLUMN_TEXT_SCALE} style={chart.label}>
                {point.short}
              </Text>
            </Point>
          ))}
        </View>
        {entries}
      </View>
    );
  }
  return (
    <View>
      {points.map((point, place) => (
        <Fragment key={place}>
          <Point {...propsOf(point)} style={styles.row}>
            <View style={layout.spread}>
              <Text style={[type.muted, { color: colors.text }]}>{point.short}</Text>
              <Text style={[type.muted, layout.shrink]}>{details(meanText(point.ratings), point.detail)}</Text>
            </View>
            <RatingLine ratings={point.ratings} color={color} />
          </Point>
          {point === open && entries}
        </Fragment>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  column: { paddingBottom: space.xs, borderRadius: radius.control },
  row: {
    minHeight: TARGET,
    marginHorizontal: -space.s,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
});

export default RatingChart;
