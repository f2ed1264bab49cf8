/** The list without the value if it is there, and with it otherwise. */
export const toggled = (list, value) => (list.includes(value) ? list.filter((one) => one !== value) : [...list, value]);
