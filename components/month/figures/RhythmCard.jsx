import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { useTheme } from '../../../styles/theme.js';
import { space } from '../../../styles/tokens.js';
import Card from '../../common/Card.jsx';
import RhythmRow from './RhythmRow.jsx';

const RhythmCard = ({ rhythm, length, alone, onAlone }) => {
  const { type } = useTheme();
  return (
    <Card title={t`Rhythm`}>
      <View style={{ marginTop: -space.s }}>
        {rhythm.map((strip) => (
          <RhythmRow
            key={strip.category}
            strip={strip}
            length={length}
            selected={strip.category === alone}
            onPress={() => onAlone(strip.category === alone ? null : strip.category)}
          />
        ))}
      </View>
      <Text style={type.muted}>{t`Each mark is a day. Tap a strip to see it alone in the grid.`}</Text>
    </Card>
  );
};

export default memo(RhythmCard);
