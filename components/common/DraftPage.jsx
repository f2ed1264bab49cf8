import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import Page from './Page.jsx';

/** The Page of a `draft`. While that is being saved, deleted or discarded it takes no edits, so the page offers none. */
const DraftPage = ({ draft, ...page }) => {
  const closed = useStore(draft.store, (state) => state.closed);
  useEffect(() => {
    if (closed) Keyboard.dismiss();
  }, [closed]);
  return <Page {...page} locked={closed} />;
};

export default DraftPage;
