// A small catalogue of its own, so that the ranking rules are tested apart from the real foods' names.
import { openFoods } from '../../../model/foods/foods.js';
import { buildSearchIndex } from '../../../tools/catalogue/searchIndex.js';

const ROWS = [
  [100, 'Milk', 'Melk', 'Leche', 'Lait'],
  [95, 'Boiled egg;egg', 'Gekookt ei;ei', 'Huevo cocido;huevo', 'Œuf dur;œuf'],
  [95, 'Coffee', 'Koffie', 'Café', 'Café'],
  [90, 'Chicken', 'Kip', 'Pollo', 'Poulet', 'Chicken, broiler, rotisserie, skin eaten'],
  [90, 'Beef', 'Rundvlees', 'Ternera', 'Bœuf'],
  [85, 'Cheese', 'Kaas', 'Queso', 'Fromage'],
  [80, 'Grapes', 'Druif', 'Uvas', 'Raisin'],
  [80, 'Milk chocolate', 'Melkchocolade', 'Chocolate con leche', 'Chocolat au lait'],
  [80, 'Soft drink', 'Frisdrank', 'Refresco', 'Boisson gazeuse;boisson'],
  [75, 'Strawberries', 'Aardbeien', 'Fresas', 'Fraises'],
  [70, 'Chicken breast', 'Kipfilet', 'Pechuga de pollo', 'Blanc de poulet'],
  [70, 'Peanut butter', 'Pindakaas', 'Crema de cacahuete', 'Beurre de cacahuète'],
  [65, 'Broccoli', 'Broccoli', 'Brócoli', 'Brocoli'],
  [60, 'Plum', 'Pruim', 'Ciruela', 'Prune'],
  [60, 'Chocolate milk', 'Chocolademelk', 'Batido de cacao', 'Lait chocolaté'],
  [55, 'Chicken noodle soup', 'Kippensoep met noedels', 'Sopa de pollo con fideos', 'Soupe de poulet aux nouilles'],
  [50, 'Almond milk', 'Amandelmelk', 'Leche de almendras', "Lait d'amande"],
  [50, 'Goat cheese', 'Geitenkaas', 'Queso de cabra', 'Chèvre'],
  [45, 'Green bean', 'Groene boon', 'Judía verde', 'Haricot vert'],
  [45, 'Walnut', 'Walnoot', 'Nuez', 'Noix'],
  [40, 'Raisins', 'Rozijnen', 'Pasas', 'Raisins secs'],
  [40, 'Pea', 'Erwt', 'Guisante', 'Petit pois'],
  [30, 'Fish', 'Vis', 'Pescado', 'Poisson'],
  [30, 'Quinoa', 'Quinoa', 'Quinua', 'Quinoa'],
  [20, 'Split pea soup', 'Snert', 'Sopa de guisantes', 'Soupe de pois cassés'],
  [10, 'Beer', 'Bier', 'Cerveza', 'Bière'],
  [10, 'Goat', 'Geit', 'Cabrito', 'Chevreau'],
  [10, 'Prune', 'Gedroogde pruim', 'Ciruela pasa', 'Pruneau'],
  [5, 'Toffee', 'Toffee', 'Tofe', 'Caramel'],
  [90, 'Sugar-free gum', 'Suikervrije kauwgom', 'Chicle sin azúcar', 'Gomme sans sucre'],
  [5, 'Brown sugar', 'Bruine suiker', 'Azúcar moreno', 'Sucre roux'],
];

const foods = ROWS.map(([popularity, en, nl, es, fr, description = '']) => {
  const [nameEn, ...synonyms] = en.split(';');
  const aliases = { en: synonyms, nl: nl.split(';'), es: es.split(';'), fr: fr.split(';') };
  return { id: `test:${nameEn}`, nameEn, aliases, popularity, description };
});

const catalogue = {
  at: (position) => foods[position],
  positionOf: (id) => foods.findIndex((food) => food.id === id),
  byId: (id) => foods.find((food) => food.id === id) ?? null,
};

export const sampleFoods = openFoods(catalogue, JSON.parse(JSON.stringify(buildSearchIndex(foods))));
