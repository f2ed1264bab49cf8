import { t } from '@lingui/core/macro';
import { details } from '../../../model/basics/format.js';
import { gradeFood } from '../../../model/nutrition/foodGrade.js';
import { withEstimatedKcal } from '../../../model/nutrition/macroEnergy.js';
import { useFormat } from '../../../viewmodel/common/format.js';
import { energyPer100 } from '../../../viewmodel/foods/catalogueWords.js';
import { gradeLabel } from '../../../viewmodel/foods/gradeWords.js';
import { useOwnFoods } from '../../../viewmodel/meal/ownFoods.js';
import Button from '../../common/Button.jsx';
import Card from '../../common/Card.jsx';
import EmptyState from '../../common/EmptyState.jsx';
import GradeBadge from '../../common/GradeBadge.jsx';
import ListRow from '../../common/ListRow.jsx';
import Page from '../../common/Page.jsx';
import PageList from '../../common/PageList.jsx';

const OwnFoodsScreen = ({ navigation }) => {
  const foods = useOwnFoods();
  const format = useFormat();
  const renderFood = ({ item: food }) => {
    const { grade } = gradeFood(food);
    return (
      <Card list>
        <ListRow
          start={<GradeBadge grade={grade} />}
          title={food.nameEn}
          detail={details(energyPer100(withEstimatedKcal(food), format), gradeLabel(grade))}
          onPress={() => navigation.navigate('OwnFood', { entryId: food.id })}
        />
      </Card>
    );
  };
  return (
    <Page
      title={t`My foods`}
      scroll={false}
      action={<Button kind="link" title={t`New food`} onPress={() => navigation.navigate('OwnFood', {})} />}
    >
      <PageList
        data={foods}
        renderItem={renderFood}
        ListEmptyComponent={
          foods && (
            <EmptyState
              icon="pricetag-outline"
              text={t`Foods that you type in from a label are kept here. Add one with New food, or from Quick add.`}
            />
          )
        }
      />
    </Page>
  );
};

export default OwnFoodsScreen;
