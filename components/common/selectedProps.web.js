/** In a browser a button is pressed, never selected. */
export const selectedProps = (selected) => ({ 'aria-pressed': selected });
