import { hostOf } from '../../model/diary/webAddress.js';
import { useTheme } from '../../styles/theme.js';
import { useOpenLink } from '../../viewmodel/library/links.js';
import Icon from '../common/Icon.jsx';
import ListRow from '../common/ListRow.jsx';

const LinkRow = ({ title, url, divided }) => {
  const { colors } = useTheme();
  const openLink = useOpenLink();
  return (
    <ListRow
      role="link"
      title={title}
      detail={hostOf(url)}
      divided={divided}
      end={<Icon name="open-outline" size={20} color={colors.action} />}
      onPress={() => openLink(url)}
    />
  );
};

export default LinkRow;
