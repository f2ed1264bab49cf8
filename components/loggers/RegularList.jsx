import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { details } from '../../model/basics/format.js';
import { activityFields } from '../../model/diary/forms/activity.js';
import { useTheme } from '../../styles/theme.js';
import { formatMinutes } from '../../viewmodel/language/phrases.js';
import { intensityName } from '../../viewmodel/language/vocabulary.js';
import { activityName } from '../../viewmodel/loggers/activityNames.js';
import { removeRegular, useRegulars } from '../../viewmodel/loggers/loggers.js';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';
import Icon from '../common/Icon.jsx';
import IconButton from '../common/IconButton.jsx';
import ListRow from '../common/ListRow.jsx';

// Few enough that the form they fill in stays in sight.
const SHOWN_AT_FIRST = 3;

const RegularList = ({ form }) => {
  const { colors } = useTheme();
  const regulars = useRegulars();
  const [showingAll, setShowingAll] = useState(false);
  const count = regulars.length;
  if (count === 0) return null;
  const shown = showingAll ? regulars : regulars.slice(0, SHOWN_AT_FIRST);
  return (
    <Card title={t`Regular activities`} list>
      {shown.map((regular) => {
        const title = activityName(regular.type) ?? t`Activity`;
        const detail = details(intensityName(regular.intensity), regular.minutes && formatMinutes(regular.minutes));
        const activity = details(title, detail);
        const selected = regular.id === form.fields.savedActivityId && regular.type === form.fields.type;
        return (
          <ListRow
            key={regular.id}
            divided
            label={t`Regular: ${activity}`}
            selected={selected}
            start={<Icon name={selected ? 'checkmark-circle' : 'ellipse-outline'} color={colors.active} />}
            title={title}
            detail={detail}
            onPress={() => form.change(activityFields({ ...regular, savedActivityId: regular.id }))}
            action={
              <IconButton
                icon="trash-outline"
                size={20}
                color={colors.muted}
                label={t`Remove regular: ${activity}`}
                onPress={() => removeRegular(regular.id)}
              />
            }
          />
        );
      })}
      {shown.length < count && (
        <Button kind="link" title={t`All ${count} regulars`} onPress={() => setShowingAll(true)} />
      )}
    </Card>
  );
};

export default RegularList;
