import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { INTERFACE_LANGUAGES } from '../../locales/index.js';
import { currentLanguage } from '../../viewmodel/language/language.js';
import Card from '../common/Card.jsx';
import IconCircle from '../common/IconCircle.jsx';
import ListRow from '../common/ListRow.jsx';

/** Stands first and has an icon, so that it can be found in a language that one cannot read. */
const LanguageLink = () => {
  const navigation = useNavigation();
  const { name } = INTERFACE_LANGUAGES[currentLanguage()];
  return (
    <Card list>
      <ListRow
        title={t`Language`}
        detail={name}
        label={[t`Language`, name].join(', ')}
        start={<IconCircle icon="language-outline" />}
        onPress={() => navigation.navigate('Language')}
      />
    </Card>
  );
};

export default LanguageLink;
