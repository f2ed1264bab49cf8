import { t } from '@lingui/core/macro';
import { Text } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { useToday } from '../../viewmodel/common/today.js';
import { useSpreadsheet } from '../../viewmodel/spreadsheet/useSpreadsheet.js';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';
import Choice from '../common/Choice.jsx';
import FieldFrame from '../common/FieldFrame.jsx';
import MomentInput from '../common/MomentInput';
import Page from '../common/Page.jsx';
import FileProgress from '../settings/FileProgress.jsx';

const periodNames = () => ({
  last7Days: t`Last 7 days`,
  last30Days: t`Last 30 days`,
  lastMonth: t`Last month`,
  all: t`Whole diary`,
});

const layoutNames = () => ({ days: t`One row a day`, entries: t`One row an entry` });

const layoutHints = () => ({
  days: t`Each day’s totals, grade mix, tags and notes.`,
  entries: t`Each food with its amount, nutrients and grade, and every other entry.`,
});

const DayField = ({ label, problem, ...input }) => (
  <FieldFrame label={label} problem={problem}>
    <MomentInput mode="date" label={label} usual={useToday()} {...input} />
  </FieldFrame>
);

const SpreadsheetScreen = ({ route }) => {
  const { type } = useTheme();
  const spreadsheet = useSpreadsheet(route.params?.period);
  const { period, setPeriod, problem, disabled, saveToFolder } = spreadsheet;
  const footer = (
    <>
      {spreadsheet.working && <FileProgress step="spreadsheet" />}
      <Button title={t`Export the spreadsheet`} disabled={disabled} onPress={spreadsheet.share} />
      {saveToFolder && (
        <Button title={t`Save to a folder`} kind="secondary" disabled={disabled} onPress={saveToFolder} />
      )}
    </>
  );
  return (
    <Page title={t`Spreadsheet`} footer={footer}>
      <Card title={t`Period`}>
        <Choice
          label={t`Period`}
          showLabel={false}
          options={periodNames()}
          value={spreadsheet.usualPeriod}
          onChange={spreadsheet.setUsualPeriod}
        />
        <DayField label={t`First day`} value={period.first} onChange={(first) => setPeriod({ ...period, first })} />
        <DayField
          label={t`Last day`}
          problem={problem}
          value={period.last}
          onChange={(last) => setPeriod({ ...period, last })}
        />
      </Card>
      <Card title={t`Rows`}>
        <Choice
          label={t`Rows`}
          showLabel={false}
          options={layoutNames()}
          value={spreadsheet.layout}
          onChange={spreadsheet.setLayout}
        />
        <Text style={type.muted}>{layoutHints()[spreadsheet.layout]}</Text>
      </Card>
      <Text
        style={type.muted}
      >{t`A CSV file for Excel or LibreOffice. It includes your notes, is not encrypted, and cannot be restored like a backup.`}</Text>
    </Page>
  );
};

export default SpreadsheetScreen;
