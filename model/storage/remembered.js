export const loadRemembered = (session) =>
  session.selectMany({
    links: ['FoodLink', 'ORDER BY words'],
    amounts: ['RememberedAmount', 'WHERE amount IS NOT NULL ORDER BY foodName COLLATE NOCASE'],
  });
