import { t } from '@lingui/core/macro';
import Button from '../common/Button.jsx';
import Sheet from '../common/Sheet.jsx';
import FileProgress from './FileProgress.jsx';

/** Asks before the whole diary is replaced or deleted. It covers the app, and stays until the work is done. */
const BackupQuestion = ({ confirm, onConfirm, backup: { working, exportBackup, saveToFolder, cancel }, ...sheet }) => (
  <Sheet
    {...sheet}
    onClose={cancel}
    locked={working != null}
    footer={
      <>
        {working && <FileProgress step={working} />}
        <Button title={t`Export my diary first`} kind="secondary" disabled={working != null} onPress={exportBackup} />
        {saveToFolder && (
          <Button
            title={t`Save it to a folder first`}
            kind="secondary"
            disabled={working != null}
            onPress={saveToFolder}
          />
        )}
        <Button title={confirm} kind="danger" disabled={working != null} onPress={onConfirm} />
      </>
    }
  />
);

export default BackupQuestion;
