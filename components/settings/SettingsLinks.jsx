import { useNavigation } from '@react-navigation/native';
import { formatDate } from '../../model/basics/format.js';
import { useTheme } from '../../styles/theme.js';
import { useSettings } from '../../viewmodel/settings/settings.js';
import Card from '../common/Card.jsx';
import IconCircle from '../common/IconCircle.jsx';
import ListRow from '../common/ListRow.jsx';

const lastBackup = (stamp) =>
  stamp ? `Last backup ${formatDate(stamp.slice(0, 10), 'd MMMM yyyy')}` : 'No backup made yet';

const SettingsLinks = () => {
  const { largeText } = useTheme();
  const navigation = useNavigation();
  const lastExportAt = useSettings((settings) => settings.lastExportAt);
  const links = [
    { route: 'Backup', icon: 'archive-outline', title: 'Backup and restore', detail: lastBackup(lastExportAt) },
    { route: 'OwnFoods', icon: 'nutrition-outline', title: 'My foods', detail: 'Foods that you added' },
    { route: 'RememberedLinks', icon: 'link-outline', title: 'Remembered links', detail: 'Your words for foods' },
    { route: 'Credits', icon: 'ribbon-outline', title: 'Credits', detail: 'Icons and data sources' },
  ];
  return (
    <Card list>
      {links.map(({ route, icon, title, detail }, index) => (
        <ListRow
          key={route}
          title={title}
          detail={detail}
          label={title}
          accessibilityHint={detail}
          start={!largeText && <IconCircle icon={icon} />}
          divided={index > 0}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Card>
  );
};

export default SettingsLinks;
