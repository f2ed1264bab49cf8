/** The minutes of the latest entry in `table` that has any, or null. */
export const loadLastMinutes = async (session, table) => {
  const [last] = await session.select(table, 'WHERE minutes > 0 ORDER BY date DESC, createdAt DESC LIMIT 1');
  return last?.minutes ?? null;
};
