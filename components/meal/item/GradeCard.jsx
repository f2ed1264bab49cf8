import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Text } from 'react-native';
import { summariseItems } from '../../../model/meals/figures.js';
import { isParent } from '../../../model/meals/tree.js';
import { itemFigures } from '../../../model/nutrition/itemFigures.js';
import { useTheme } from '../../../styles/theme.js';
import {
  gradeBasis,
  gradeLabel,
  knownGradeText,
  mainReason,
  notRatedReason,
} from '../../../viewmodel/foods/gradeWords.js';
import Card from '../../common/Card.jsx';
import GradeBadge from '../../common/GradeBadge.jsx';
import Icon from '../../common/Icon.jsx';
import ListRow from '../../common/ListRow.jsx';
import WhySheet from '../WhySheet.jsx';

const GradeCard = ({ item }) => {
  const { colors, largeText, type } = useTheme();
  const [explaining, setExplaining] = useState(false);
  const { grade, rating } = isParent(item) ? summariseItems([item]) : itemFigures(item);
  const reasonOf = grade ? (isParent(item) ? gradeBasis : mainReason) : notRatedReason;
  const reason = knownGradeText([item]) ?? reasonOf(rating);
  return (
    <Card list>
      <ListRow
        start={<GradeBadge grade={grade} />}
        title={gradeLabel(grade)}
        detail={reason}
        end={
          largeText ? (
            <Icon name="information-circle-outline" color={colors.action} />
          ) : (
            <Text style={type.link}>{t`Why?`}</Text>
          )
        }
        label={[gradeLabel(grade), reason, t`Why?`].filter(Boolean).join('. ')}
        onPress={() => setExplaining(true)}
      />
      {explaining && <WhySheet items={[item]} onClose={() => setExplaining(false)} />}
    </Card>
  );
};

export default GradeCard;
