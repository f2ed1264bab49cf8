import { t } from '@lingui/core/macro';
import { logTypeName } from '../../viewmodel/language/vocabulary.js';
import { useOpenedEntry } from '../../viewmodel/loggers/useOpenedEntry.js';
import EmptyState from '../common/EmptyState.jsx';
import Page from '../common/Page.jsx';
import EntryForm from './EntryForm.jsx';

/** Opens `logger` for the route's `{ date, entryId?, prefill? }`. `Fields` gets the `form` of `useEntryForm`. */
const EntryLogger = ({ logger, ...props }) => {
  const opened = useOpenedEntry(logger);
  if (opened && !opened.missing) {
    return <EntryForm logger={logger} opened={opened} {...props} />;
  }
  return (
    <Page title={logTypeName(logger.kind)}>
      {opened && <EmptyState icon="trash-outline" text={t`This entry is no longer in the diary.`} />}
    </Page>
  );
};

export default EntryLogger;
