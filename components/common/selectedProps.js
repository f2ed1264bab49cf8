export const selectedProps = (selected) => ({ 'aria-selected': selected });
