import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { useFormat } from '../../../viewmodel/common/format.js';
import { monthTitle } from '../../../viewmodel/month/calendarWords.js';
import { speakMonth } from '../../../viewmodel/month/figureWords.js';
import Card from '../../common/Card.jsx';
import Touch from '../../common/Touch.jsx';
import { FigureRow } from '../figures/FigureRows.jsx';

/** The months so far at full size, for text that twelve columns cannot hold. */
const MonthRows = ({ months, lens, onOpen }) => {
  const format = useFormat();
  const begun = months.filter(({ toCome }) => !toCome);
  if (begun.length === 0) return null;
  const figures = begun.map(({ figure }) => figure);
  return (
    <Card title={t`By month`}>
      {begun.map((shown) => (
        <Touch key={shown.month} label={speakMonth(lens, shown, format)} onPress={() => onOpen(shown.month)}>
          <View aria-hidden>
            <FigureRow lens={lens} label={monthTitle(shown.month, 'MMMM')} figure={shown.figure} among={figures} />
          </View>
        </Touch>
      ))}
    </Card>
  );
};

export default MonthRows;
