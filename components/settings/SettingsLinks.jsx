import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { formatDate } from '../../model/basics/format.js';
import { useTheme } from '../../styles/theme.js';
import { useSettings } from '../../viewmodel/settings/settings.js';
import Card from '../common/Card.jsx';
import IconCircle from '../common/IconCircle.jsx';
import ListRow from '../common/ListRow.jsx';

const lastBackup = (stamp) => {
  const date = stamp && formatDate(stamp.slice(0, 10), 'd MMMM yyyy');
  return date ? t`Last backup ${date}` : t`No backup made yet`;
};

const SettingsLinks = () => {
  const { largeText } = useTheme();
  const navigation = useNavigation();
  const lastExportAt = useSettings((settings) => settings.lastExportAt);
  const links = [
    { route: 'Backup', icon: 'archive-outline', title: t`Backup and restore`, detail: lastBackup(lastExportAt) },
    {
      route: 'Spreadsheet',
      icon: 'grid-outline',
      title: t`Export a spreadsheet`,
      detail: t`For yourself or a dietitian`,
    },
    { route: 'OwnFoods', icon: 'nutrition-outline', title: t`My foods`, detail: t`Foods that you added` },
    { route: 'RememberedLinks', icon: 'link-outline', title: t`Remembered links`, detail: t`Your words for foods` },
    { route: 'Credits', icon: 'ribbon-outline', title: t`Credits`, detail: t`Icons and data sources` },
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
