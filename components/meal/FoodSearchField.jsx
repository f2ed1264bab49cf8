import SearchField from '../common/SearchField.jsx';

const FoodSearchField = (props) => (
  <SearchField label="Search foods" placeholder="English, Dutch, Spanish or French" selectTextOnFocus {...props} />
);

export default FoodSearchField;
