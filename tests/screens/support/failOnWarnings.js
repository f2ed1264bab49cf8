import { format } from 'node:util';

// Kept until the test ends, since React and the app would catch an error that was thrown on the spot.
const warnings = [];

for (const level of ['error', 'warn']) {
  console[level] = (...parts) => warnings.push(new Error(`console.${level}: ${format(...parts)}`));
}

const failIfWarned = () => {
  const [first] = warnings.splice(0);
  if (first) throw first;
};

afterEach(failIfWarned);
afterAll(failIfWarned);
