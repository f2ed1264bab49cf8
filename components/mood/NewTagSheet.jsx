import { t } from '@lingui/core/macro';
import { ensureTag } from '../../viewmodel/find/tags.js';
import Sheet from '../common/Sheet.jsx';
import TagNameForm from './TagNameForm.jsx';

const NewTagSheet = ({ tags, onMade, onClose }) => {
  const handleSubmit = async (name) => {
    const id = await ensureTag(tags, name);
    if (id) onMade(id);
  };
  return (
    <Sheet title={t`New tag`} onClose={onClose}>
      <TagNameForm action={t`Add tag`} onSubmit={handleSubmit} />
    </Sheet>
  );
};

export default NewTagSheet;
