// The best reading's steps as items: {span, amount, step, contents, repeats, denied}. An item's `contents` are the
// items that were added to it. `span.food` is undefined for an unknown.
import { mergeAmounts } from '../lattice/amounts.js';
import { ownerOf } from './steps.js';

const newItem = (span, amount, step) => ({ span, amount, step, contents: [], repeats: [], denied: [] });

export const joinerOf = ({ step }) => step.previous.state.joiner;

/** "Four rolls, two with cheese and two with ham" are four in all. */
const isSpeltOut = (whole, items) =>
  whole.contents.length === 0 &&
  whole.amount?.count > 0 &&
  items.reduce((sum, { span, amount }) => sum + (span === whole.span ? amount.count : 0), 0) === 2 * whole.amount.count;

/** Those that are eaten by themselves, in order. */
export const itemsOf = (steps) => {
  const items = [];
  let leading = [];
  let last = null;
  for (const step of steps) {
    const { span, role } = step;
    const { state } = step.previous;
    const host = items[items.length - 1];
    if (span.kind === 'aside' || role === 'next') continue;
    if (role === 'previous') {
      const owner = ownerOf(state, span.amount) === state.last ? last : host;
      owner.amount = mergeAmounts(owner.amount, span.amount);
      continue;
    }
    if (role === 'another') last = newItem(host.span, span.amount, host.step);
    else last = newItem(span, role === 'lone' ? span.amount : state.waiting, step);
    if (role === 'leading') leading.push(last);
    else if (role === 'added') host.contents.push(last);
    else if (role === 'repeat') host.repeats.push(last);
    else if (role === 'denied') host?.denied.push(last);
    else {
      items.push(Object.assign(last, { contents: leading }));
      leading = [];
    }
  }
  return items.filter((item) => !isSpeltOut(item, items));
};
