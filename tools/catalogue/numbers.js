export const roundTo = (value, decimals) => (value === null ? null : Number(value.toFixed(decimals)));

export const sum = (values) => values.reduce((total, value) => total + value, 0);

export const median = (values) => {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
};
