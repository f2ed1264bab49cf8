import { StyleSheet } from 'react-native';
import { SCROLL_CLEARANCE, colors, fontSize, radius, space } from './tokens.js';

export const type = StyleSheet.create({
  display: { fontSize: fontSize(26, 1.5), fontWeight: '700', color: colors.text },
  figure: { fontSize: fontSize(22), fontWeight: '700', color: colors.text },
  title: { fontSize: fontSize(18), fontWeight: '600', color: colors.text },
  strong: { fontSize: fontSize(16), fontWeight: '600', color: colors.text },
  body: { fontSize: fontSize(16), color: colors.text },
  muted: { fontSize: fontSize(14), color: colors.muted },
  link: { fontSize: fontSize(15), color: colors.action },
  problem: { fontSize: fontSize(14), color: colors.danger },
  centred: { textAlign: 'center' },
});

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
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
  page: { padding: space.l, paddingBottom: SCROLL_CLEARANCE },
  card: { backgroundColor: colors.card, borderRadius: radius.card, boxShadow: '0 2px 6px rgba(0, 0, 0, 0.08)' },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
});
