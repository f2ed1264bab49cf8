import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/tokens.js';
import { useNotice } from '../../viewmodel/common/notice.js';
import NoticeBar from './NoticeBar.jsx';

/** The notice, over the foot of the page in front. An open sheet shows it instead. */
const PageNotice = () => {
  const inFront = useIsFocused();
  const covered = useNotice((state) => state.openSheets > 0);
  return inFront && !covered ? <NoticeBar style={styles.notice} /> : null;
};

const styles = StyleSheet.create({ notice: { position: 'absolute', left: space.l, right: space.l, bottom: space.m } });

export default PageNotice;
