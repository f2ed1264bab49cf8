import { t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { kindName } from '../../viewmodel/find/kindNames.js';
import Card from '../common/Card.jsx';
import Chip from '../common/Chip.jsx';

const LOW = [1, 2];
const HIGH = [4, 5];

const feelings = () => [
  { title: t`Low energy`, search: { energy: LOW } },
  { title: t`High energy`, search: { energy: HIGH } },
  { title: t`Low mood`, search: { mood: LOW } },
  { title: t`Good mood`, search: { mood: HIGH } },
];

/** Questions of one tap, until something is asked. */
const Suggestions = ({ finder: { kinds, change, chooseKind } }) => {
  const { type } = useTheme();
  return (
    <>
      <Card title={t`How you felt`}>
        <View style={layout.wrap}>
          {feelings().map(({ title, search }) => (
            <Chip key={title} title={title} onPress={() => change(search)} />
          ))}
        </View>
      </Card>
      <Card title={t`What you ate and drank`}>
        {kinds.length === 0 ? (
          <Text
            style={type.muted}
          >{t`Kinds of food, such as coffee or fish, appear here once you have logged them.`}</Text>
        ) : (
          <View style={layout.wrap}>
            {kinds.map((kindId) => (
              <Chip key={kindId} title={kindName(kindId)} onPress={() => chooseKind(kindId)} />
            ))}
          </View>
        )}
      </Card>
    </>
  );
};

export default Suggestions;
