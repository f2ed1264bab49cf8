// public/index.html reads this too, so that the page has its colour before any of the app has loaded.
const KEY = 'theme';

export const themeAtStart = () => localStorage.getItem(KEY) ?? 'system';

export const applyTheme = (choice) => {
  document.documentElement.style.colorScheme = choice === 'system' ? '' : choice;
  if (choice === 'system') localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, choice);
};

export const paintWindow = async (color) => {
  document.body.style.backgroundColor = color;
};
