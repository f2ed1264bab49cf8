import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { useOutbox } from '../../viewmodel/feedback/outbox.js';
import Button from '../common/Button.jsx';
import SectionTitle from '../common/SectionTitle.jsx';
import FeedbackRow from './FeedbackRow.jsx';

const PAGE_SIZE = 20;

const FeedbackList = () => {
  const rows = useOutbox();
  const [shown, setShown] = useState(PAGE_SIZE);
  if (rows.length === 0) return null;
  const latest = rows.slice(-shown).reverse();
  return (
    <View>
      <SectionTitle>{t`Earlier feedback`}</SectionTitle>
      {latest.map((row, index) => (
        <FeedbackRow key={row.id} row={row} divided={index > 0} />
      ))}
      {rows.length > shown && <Button kind="link" title={t`Show older`} onPress={() => setShown(shown + PAGE_SIZE)} />}
    </View>
  );
};

export default FeedbackList;
