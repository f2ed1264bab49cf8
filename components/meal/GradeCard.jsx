import { useState } from 'react';
import { Text } from 'react-native';
import { summariseItems } from '../../model/meals/figures.js';
import { isParent } from '../../model/meals/tree.js';
import { gradeBasis, mainReason, notRatedReason } from '../../model/nutrition/gradeWords.js';
import { itemFigures } from '../../model/nutrition/itemFigures.js';
import { gradeLabel } from '../../model/nutrition/mealGrade.js';
import { type } from '../../styles/shared.js';
import Card from '../common/Card.jsx';
import GradeBadge from '../common/GradeBadge.jsx';
import ListRow from '../common/ListRow.jsx';
import WhySheet from './WhySheet.jsx';

const GradeCard = ({ item }) => {
  const [explaining, setExplaining] = useState(false);
  const { grade, rating } = isParent(item) ? summariseItems([item]) : itemFigures(item);
  const reason = grade ? (isParent(item) ? gradeBasis : mainReason) : notRatedReason;
  return (
    <Card list>
      <ListRow
        start={<GradeBadge grade={grade} />}
        title={gradeLabel(grade)}
        detail={reason(rating)}
        end={<Text style={type.link}>Why?</Text>}
        onPress={() => setExplaining(true)}
      />
      {explaining && <WhySheet items={[item]} onClose={() => setExplaining(false)} />}
    </Card>
  );
};

export default GradeCard;
