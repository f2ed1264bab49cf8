import { nutriScore } from '../../../model/nutrition/nutriScore.js';

/** A case is right when both the score and the grade equal the reference. */
const scoreNutriScore = (rows, { verbose } = {}) => {
  const misses = rows
    .map((row) => ({ row, result: nutriScore(row.category, row.per100) }))
    .filter(({ row, result }) => result.score !== row.score || result.grade !== row.grade);

  if (verbose) {
    misses.forEach(({ row, result }) => console.log(`${result.score} ${result.grade} for ${JSON.stringify(row)}`));
  }
  const right = rows.length - misses.length;
  console.log(`Score and grade right: ${right} of ${rows.length} (${((100 * right) / rows.length).toFixed(1)}%)`);
};

export default scoreNutriScore;
