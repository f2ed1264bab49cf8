const OLDEST_FIRST = 'ORDER BY unixepoch(createdAt), rowid';

export const loadFeedback = (session) => session.select('FeedbackOutbox', OLDEST_FIRST);

/** A row that was erased while it was on its way stays erased. */
export const setFeedbackState = async (session, id, state) => {
  const row = await session.get('FeedbackOutbox', id);
  if (row) await session.put('FeedbackOutbox', [{ ...row, state }]);
};
