import { t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import { UNKNOWN, formatNumber } from '../../model/basics/format.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { lossText, shortDate, tableName } from './backupWords.js';

const rowsOf = ({ first, last, counts }) => [
  [t`First entry`, first ? shortDate(first) : UNKNOWN],
  [t`Last entry`, last ? shortDate(last) : UNKNOWN],
  ...counts.map(({ table, count }) => [tableName(table), formatNumber(count)]),
];

/** What the file holds, beside what the diary holds now. */
const BackupComparison = ({ file, present }) => {
  const { largeText, surface, type } = useTheme();
  const styles = useStyles();
  const loss = lossText(file, present);
  const presentRows = rowsOf(present);
  return (
    <>
      {loss && <Text style={[type.strong, styles.loss]}>{loss}</Text>}
      <View>
        <View aria-hidden style={styles.row}>
          {!largeText && <View style={styles.label} />}
          <Text style={[type.muted, styles.cell, styles.heading]}>{t`Backup`}</Text>
          <Text style={[type.muted, styles.cell, styles.heading]}>{t`Diary now`}</Text>
        </View>
        {rowsOf(file).map(([label, inFile], index) => {
          const [, now] = presentRows[index];
          if (inFile === '0' && now === '0') return null;
          return (
            <View
              key={label}
              accessible
              role="group"
              aria-label={t`${label}: ${inFile} in the backup, ${now} now`}
              style={[styles.row, surface.divided]}
            >
              <Text style={[type.muted, styles.label]}>{label}</Text>
              <Text style={[type.muted, styles.cell]}>{inFile}</Text>
              <Text style={[type.muted, styles.cell]}>{now}</Text>
            </View>
          );
        })}
      </View>
      <Text style={type.muted}>{t`Settings and unfinished entries are replaced too. This cannot be undone.`}</Text>
    </>
  );
};

const useStyles = makeStyles(({ colors, largeText }) => ({
  loss: { color: colors.danger },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s, paddingVertical: space.xs },
  label: largeText ? { width: '100%' } : { flex: 1 },
  cell: { flex: 1, textAlign: 'right', color: colors.text },
  heading: { fontWeight: '600' },
}));

export default BackupComparison;
