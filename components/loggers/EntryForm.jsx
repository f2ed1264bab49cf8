import { t } from '@lingui/core/macro';
import { useTheme } from '../../styles/theme.js';
import { logTypeName } from '../../viewmodel/language/vocabulary.js';
import { useEntryForm } from '../../viewmodel/loggers/useEntryForm.js';
import Button from '../common/Button.jsx';
import IconButton from '../common/IconButton.jsx';
import DraftPage from '../common/DraftPage.jsx';
import Problem from '../common/Problem.jsx';
import ResumedCard from '../common/ResumedCard.jsx';
import WhenPicker from '../common/WhenPicker.jsx';

const EntryForm = ({ logger, opened, dateLabel, Fields }) => {
  const { colors, type } = useTheme();
  const form = useEntryForm(logger, opened);
  const footer = (
    <>
      {form.problem && <Problem text={form.problem} style={type.centred} />}
      <Button title={form.saveTitle} disabled={!form.isCurrent} onPress={form.save} />
    </>
  );
  const action = form.remove && (
    <IconButton icon="trash-outline" label={t`Delete entry`} color={colors.danger} onPress={form.remove} />
  );
  return (
    <DraftPage draft={opened.draft} title={logTypeName(logger.kind)} action={action} footer={footer}>
      <ResumedCard
        draft={opened.draft}
        changes={opened.entry != null}
        onDiscarded={form.afterDiscard}
        onStartNew={form.canStartNew && form.startNew}
      />
      <WhenPicker date={form.fields.date} clock={form.fields.clock} dateLabel={dateLabel} onChange={form.move} />
      <Fields form={form} />
    </DraftPage>
  );
};

export default EntryForm;
