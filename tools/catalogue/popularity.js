const TIER_WIDTH = 20;

/**
 * Popularity from 0 to 100 by food id. A tier is a band of 20 points. Within it, foods stand in order of how often
 * the American survey saw them, and foods from other tables stand in the middle.
 */
export const popularityById = (entries, tableRows) => {
  const reportsOf = ({ id }) => tableRows.get(id)?.reports ?? null;
  const surveyed = entries.filter((entry) => reportsOf(entry) !== null);

  const placeInTier = (entry) => {
    const reports = reportsOf(entry);
    if (reports === null) return 0.5;
    const peers = surveyed.filter(({ tier }) => tier === entry.tier);
    return peers.filter((peer) => reportsOf(peer) <= reports).length / peers.length;
  };

  return new Map(
    entries.map((entry) => [entry.id, Math.ceil((entry.tier - 1 + placeInTier(entry)) * TIER_WIDTH * 10) / 10]),
  );
};
