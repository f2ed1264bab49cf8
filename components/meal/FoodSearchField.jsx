import { LIMITS } from '../../model/diary/vocabulary.js';
import Field from '../common/Field.jsx';

const FoodSearchField = (props) => (
  <Field
    label="Search foods"
    caption={null}
    placeholder="English, Dutch, Spanish or French"
    inputMode="search"
    autoCorrect={false}
    autoCapitalize="none"
    selectTextOnFocus
    maxLength={LIMITS.name}
    {...props}
  />
);

export default FoodSearchField;
