import { t } from '@lingui/core/macro';
import SearchField from '../../common/SearchField.jsx';

const FoodSearchField = (props) => (
  <SearchField
    label={t`Search foods`}
    placeholder={t`English, Dutch, Spanish or French`}
    selectTextOnFocus
    atOnce
    {...props}
  />
);

export default FoodSearchField;
