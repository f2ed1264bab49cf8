import { useState } from 'react';
import { details } from '../../model/basics/format.js';
import { activityFields } from '../../model/diary/forms/activity.js';
import { INTENSITIES } from '../../model/basics/vocabulary.js';
import { useTheme } from '../../styles/theme.js';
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
  if (regulars.length === 0) return null;
  const shown = showingAll ? regulars : regulars.slice(0, SHOWN_AT_FIRST);
  return (
    <Card title="Regular activities" list>
      {shown.map((regular) => {
        const title = regular.type ?? 'Activity';
        const detail = details(INTENSITIES[regular.intensity], regular.minutes && `${regular.minutes} min`);
        const selected = regular.id === form.fields.savedActivityId && regular.type === form.fields.type;
        return (
          <ListRow
            key={regular.id}
            divided
            label={`Regular: ${details(title, detail)}`}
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
                label={`Remove regular: ${details(title, detail)}`}
                onPress={() => removeRegular(regular.id)}
              />
            }
          />
        );
      })}
      {shown.length < regulars.length && (
        <Button kind="link" title={`All ${regulars.length} regulars`} onPress={() => setShowingAll(true)} />
      )}
    </Card>
  );
};

export default RegularList;
