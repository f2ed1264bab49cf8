import { StyleSheet } from 'react-native';
import { space } from './tokens.js';

// Room at the end of anything that scrolls, so that it clears a notice.
const NOTICE_CLEARANCE = 72;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, maxWidth: '100%' },
  stack: { gap: space.m },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  /** The content of a page's scroll view or list. */
  page: { padding: space.l, paddingBottom: NOTICE_CLEARANCE },
});
