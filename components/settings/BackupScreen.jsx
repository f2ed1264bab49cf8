import { Text, View } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { useBackup } from '../../viewmodel/settings/backup.js';
import { useSettings } from '../../viewmodel/settings/settings.js';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';
import Page from '../common/Page.jsx';
import { useSpoken } from '../common/Problem.jsx';
import BackupComparison from './BackupComparison.jsx';
import BackupProgress from './BackupProgress.jsx';
import BackupQuestion from './BackupQuestion.jsx';
import { contentsText, draftsText, entriesText, shortDate } from './backupWords.js';

const BackupScreen = () => {
  const { colors, type } = useTheme();
  const backup = useBackup();
  const { present, working, question, refusal } = backup;
  const lastExportAt = useSettings((settings) => settings.lastExportAt);
  useSpoken(refusal && `${refusal.message}. ${refusal.reason}`);
  const disabled = working != null || !present;
  const progress = (...steps) => !question && steps.includes(working) && <BackupProgress step={working} />;
  return (
    <Page title="Backup and restore">
      <Card title="Export">
        <Text style={type.body}>
          There is no account: your diary is on this device. A backup is one file with all of it, to keep where you
          like. The file is not encrypted.
        </Text>
        <View>
          {present && <Text style={type.muted}>In the diary: {contentsText(present)}</Text>}
          <Text style={type.muted}>Last export: {lastExportAt ? shortDate(lastExportAt) : 'none'}</Text>
        </View>
        <Button title="Export a backup" disabled={disabled} onPress={backup.exportBackup} />
        {backup.saveToFolder && (
          <Button title="Save to a folder" kind="secondary" disabled={disabled} onPress={backup.saveToFolder} />
        )}
        {progress('export')}
      </Card>
      <Card title="Restore">
        <Text style={type.body}>A backup replaces the whole diary. You see what it holds before anything changes.</Text>
        {refusal && (
          <View accessible role="alert">
            <Text style={[type.strong, { color: colors.danger }]}>{refusal.message}</Text>
            <Text style={type.muted}>{refusal.reason}</Text>
            <Text style={type.muted}>Your diary is unchanged.</Text>
            {refusal.detail && <Text style={type.muted}>Technical cause: {refusal.detail}</Text>}
          </View>
        )}
        <Button title="Restore from a file" kind="secondary" disabled={disabled} onPress={backup.chooseBackup} />
        {progress('check')}
      </Card>
      <Button title="Delete all data" kind="danger" disabled={disabled} onPress={backup.askToErase} />
      {progress('erase')}
      {question?.kind === 'restore' && (
        <BackupQuestion
          title="Replace your diary?"
          subtitle={`Backup of ${shortDate(question.backup.exportedAt)}`}
          confirm="Replace my diary"
          onConfirm={backup.restore}
          backup={backup}
        >
          {draftsText(question.backup.drafts) && <Text style={type.body}>{draftsText(question.backup.drafts)}</Text>}
          <BackupComparison file={question.backup.overview} present={present} />
        </BackupQuestion>
      )}
      {question?.kind === 'erase' && (
        <BackupQuestion title="Delete all data?" confirm="Delete everything" onConfirm={backup.erase} backup={backup}>
          <Text style={type.body}>
            This deletes {entriesText(present.entries)}, with your recipes, own foods, settings and unsent feedback,
            from this device. It cannot be undone. Backups that you saved elsewhere stay.
          </Text>
        </BackupQuestion>
      )}
    </Page>
  );
};

export default BackupScreen;
