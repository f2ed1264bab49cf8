import { t } from '@lingui/core/macro';
import { Platform, StyleSheet } from 'react-native';
import { useRecipeFields } from '../../../viewmodel/recipes/recipeEditor.js';
import Card from '../../common/Card.jsx';
import Field from '../../common/Field.jsx';

const MethodFields = () => {
  const bind = useRecipeFields(true);
  return (
    <Card>
      <Field label={t`Method`} placeholder={t`Optional`} multiline inputStyle={styles.grows} {...bind('method')} />
      <Field label={t`Notes`} placeholder={t`Optional`} multiline inputStyle={styles.grows} {...bind('notes')} />
    </Card>
  );
};

// A phone's input grows with its text by itself.
const styles = StyleSheet.create({ grows: Platform.select({ web: { fieldSizing: 'content' }, default: {} }) });

export default MethodFields;
