// A draft can hold several meals. Its `sections` are then `{ key, slot, date, time }`, and each top-level item names its
// own. A meal of the text has its place there as its key; one that an item was moved to has the id of a Meal row.

export const textSectionKey = (place) => String(place);

export const isTextSection = ({ key }) => /^\d+$/.test(key);

export const sectionsOf = ({ sections, slot, date, time }) =>
  sections?.some(isTextSection) ? sections : [{ key: textSectionKey(0), slot, date, time }];

/** What is added by hand joins the text's last meal. */
const sectionOf = (item, sections) =>
  sections.find(({ key }) => key === item.section) ?? sections.findLast(isTextSection);

export const inSection = (item, section) => (item.section === section ? item : { ...item, section });

/** The items, each naming its section, also in a draft of one meal. */
export const placedItems = (draft) =>
  draft.items.map((item) => inSection(item, sectionOf(item, sectionsOf(draft)).key));

/** The draft itself has the slot, date and time of its first section. */
export const withSections = (draft, sections) => {
  const [{ slot, date, time }] = sections;
  const several = sections.length > 1;
  return {
    ...draft,
    ...{ slot, date, time },
    sections: several ? sections : null,
    items: draft.items.map((item) => inSection(item, several ? sectionOf(item, sections).key : null)),
  };
};

/** The meals that Save would store: the sections that hold something, each with its `items`. Always at least one. */
export const mealsOf = (draft) => {
  const items = placedItems(draft);
  const meals = sectionsOf(draft).map((section) => ({
    ...section,
    items: draft.items.filter((_, place) => items[place].section === section.key),
  }));
  return items.length > 0 ? meals.filter((meal) => meal.items.length > 0) : [meals.findLast(isTextSection)];
};

export const changeSections = (draft, change) => withSections(draft, sectionsOf(draft).map(change));

export const changeSection = (draft, key, change) =>
  changeSections(draft, (section) => (section.key === key ? change(section) : section));

/** Moves a top-level item to a section, which the draft gains if it is new. */
export const moveItem = (draft, id, { key, slot, date, time }) => {
  const sections = sectionsOf(draft);
  return withSections(
    {
      ...draft,
      items: placedItems(draft).map((item) => (item.id === id ? { ...item, section: key, touched: true } : item)),
    },
    sections.some((section) => section.key === key) ? sections : [...sections, { key, slot, date, time }],
  );
};
