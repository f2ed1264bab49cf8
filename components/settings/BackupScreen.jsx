import { t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { problemText } from '../../viewmodel/language/problems/index.js';
import { useBackup } from '../../viewmodel/settings/backup.js';
import { useSettings } from '../../viewmodel/settings/settings.js';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';
import Page from '../common/Page.jsx';
import { useSpoken } from '../common/Problem.jsx';
import BackupComparison from './BackupComparison.jsx';
import FileProgress from './FileProgress.jsx';
import BackupQuestion from './BackupQuestion.jsx';
import { contentsText, draftsText, eraseText, shortDate } from './backupWords.js';

const backupTitle = (date) => t`Backup of ${date}`;

const Refusal = ({ refusal: { message, reason, detail } }) => {
  const { colors, type } = useTheme();
  useSpoken([message, reason].map(problemText).join('. '));
  return (
    <View accessible role="alert">
      <Text style={[type.strong, { color: colors.danger }]}>{problemText(message)}</Text>
      <Text style={type.muted}>{problemText(reason)}</Text>
      <Text style={type.muted}>{t`Your diary is unchanged.`}</Text>
      {detail && <Text style={type.muted}>{t`Technical cause: ${detail}`}</Text>}
    </View>
  );
};

const BackupScreen = () => {
  const { type } = useTheme();
  const backup = useBackup();
  const { present, working, question, refusal } = backup;
  const lastExportAt = useSettings((settings) => settings.lastExportAt);
  const contents = present && contentsText(present);
  const date = lastExportAt && shortDate(lastExportAt);
  const disabled = working != null || !present;
  const progress = (...steps) => !question && steps.includes(working) && <FileProgress step={working} />;
  return (
    <Page title={t`Backup and restore`}>
      <Card title={t`Export`}>
        <Text
          style={type.body}
        >{t`There is no account: your diary is on this device. A backup is one file with all of it, to keep where you like. The file is not encrypted.`}</Text>
        <View>
          {present && <Text style={type.muted}>{t`In the diary: ${contents}`}</Text>}
          <Text style={type.muted}>{date ? t`Last export: ${date}` : t`Last export: none`}</Text>
        </View>
        <Button title={t`Export a backup`} disabled={disabled} onPress={backup.exportBackup} />
        {backup.saveToFolder && (
          <Button title={t`Save to a folder`} kind="secondary" disabled={disabled} onPress={backup.saveToFolder} />
        )}
        {progress('export')}
      </Card>
      <Card title={t`Restore`}>
        <Text
          style={type.body}
        >{t`A backup replaces the whole diary. You see what it holds before anything changes.`}</Text>
        {refusal && <Refusal refusal={refusal} />}
        <Button title={t`Restore from a file`} kind="secondary" disabled={disabled} onPress={backup.chooseBackup} />
        {progress('check')}
      </Card>
      <Button title={t`Delete all data`} kind="danger" disabled={disabled} onPress={backup.askToErase} />
      {progress('erase')}
      {question?.kind === 'restore' && (
        <BackupQuestion
          title={t`Replace your diary?`}
          subtitle={backupTitle(shortDate(question.backup.exportedAt))}
          confirm={t`Replace my diary`}
          onConfirm={backup.restore}
          backup={backup}
        >
          {draftsText(question.backup.drafts) && <Text style={type.body}>{draftsText(question.backup.drafts)}</Text>}
          <BackupComparison file={question.backup.overview} present={present} />
        </BackupQuestion>
      )}
      {question?.kind === 'erase' && (
        <BackupQuestion
          title={t`Delete all data?`}
          confirm={t`Delete everything`}
          onConfirm={backup.erase}
          backup={backup}
        >
          <Text style={type.body}>{eraseText(present.entries)}</Text>
        </BackupQuestion>
      )}
    </Page>
  );
};

export default BackupScreen;
