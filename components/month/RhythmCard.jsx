import { memo } from 'react';
import { Text, View } from 'react-native';
import { type } from '../../styles/shared.js';
import Card from '../common/Card.jsx';
import RhythmRow from './RhythmRow.jsx';

const RhythmCard = ({ rhythm, length, alone, onAlone }) => (
  <Card title="Rhythm">
    <Text style={type.muted}>The days with a record. Tap a strip to see it alone in the grid.</Text>
    <View>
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
  </Card>
);

export default memo(RhythmCard);
