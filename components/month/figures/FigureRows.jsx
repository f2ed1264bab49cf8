import { StyleSheet, View } from 'react-native';
import { LENSES } from '../../../model/diary/month/lenses.js';
import { fullBar } from '../../../model/diary/month/lensFigures.js';
import { useTheme } from '../../../styles/theme.js';
import { space } from '../../../styles/tokens.js';
import { useFormat } from '../../../viewmodel/common/format.js';
import { figureText, speakFigure } from '../../../viewmodel/month/figureWords.js';
import GradeMixBar from '../../common/GradeMixBar.jsx';
import BarRow from '../../insights/BarRow.jsx';

/** A figure with its name, as a bar on the same scale as the figures that it is `among`, or as a mix of grades. */
export const FigureRow = ({ lens, label, figure, among }) => {
  const { categoryColors, colors } = useTheme();
  const format = useFormat();
  const words = { label, value: figureText(lens, figure, format), said: speakFigure(lens, figure, format) };
  if (lens !== 'grades') {
    const color = categoryColors[LENSES[lens].category] ?? colors.active;
    return <BarRow {...words} amount={figure.value} scale={fullBar(lens, among)} color={color} />;
  }
  return (
    <View style={styles.mix}>
      <BarRow {...words} />
      <View aria-hidden>
        <GradeMixBar bare lettered height={16} mix={figure.value ?? {}} />
      </View>
    </View>
  );
};

/** `rows` are figures, each with a `label`. */
const FigureRows = ({ lens, rows }) => (
  <View style={styles.rows}>
    {rows.map((row) => (
      <FigureRow key={row.label} lens={lens} label={row.label} figure={row} among={rows} />
    ))}
  </View>
);

const styles = StyleSheet.create({ rows: { gap: space.s }, mix: { gap: 2 } });

export default FigureRows;
