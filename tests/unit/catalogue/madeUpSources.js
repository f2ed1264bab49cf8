// Tiny source tables in the publishers' layouts. Every value is made up.

const csv = (...lines) => `${lines.join('\n')}\n`;

const FPED_KINDS = 'F_CITMLB F_OTHER F_JUICE V_DRKGR V_REDOR_TOTAL V_STARCHY_OTHER V_OTHER V_LEGUMES'.split(' ');

export const SOURCE_FILES = {
  'usda-fndds/foods.csv': csv(
    'Food code,Main food description,Additional food description',
    '1,"Bread, white",tin loaf',
    '2,"Sandwich, cheese",',
    '3,Too much,',
    '4,Too rich,',
  ),
  'usda-fndds/nutrients.csv': csv(
    'Food code,Energy (kcal),Protein (g),Carbohydrate (g),"Sugars, total (g)","Fiber, total dietary (g)",' +
      'Total Fat (g),"Fatty acids, total saturated (g)",Sodium (mg),Alcohol (g),Water (g)',
    '1,250,9,50,5,3,3,1,400,0,32',
    '2,300,14,33,3,2,12,7,500,0,40',
    '3,700,60,60,0,0,25,1,0,0,0',
    '4,500,10,10,0,0,1,0,0,0,0',
  ),
  'usda-fndds/portions.csv': csv(
    'Food code,Portion description,Portion weight (g)',
    '1,1 medium or regular slice,28',
    '1,1 large or thick slice,43',
    '1,1 cup,48',
  ),
  'usda-fndds/fped_2017_2020.csv': csv(
    ['FOODCODE', ...FPED_KINDS.map((kind) => `${kind} (cup eq)`)].join(','),
    '1,0,0,0,0,0,1,0,0',
    '2,0,0,0,0,0,0,0.1,0',
  ),
  'usda-fndds/reports_2017_2020.csv': csv('food_code,reports_day1,reports_day2', '1,90,80', '2,9,8'),

  'ciqual/names.csv': csv('alim_code,alim_nom_eng', '10,Hard cheese'),
  'ciqual/composition.csv': csv(
    'alim_code,alim_nom_fr,"Energie, Règlement UE N° 1169 2011 (kJ 100 g)",' +
      '"Energie, Règlement UE N° 1169 2011 (kcal 100 g)","Protéines, N x 6.25 (g 100 g)",Glucides (g 100 g),' +
      'Lipides (g 100 g),Sucres (g 100 g),Fibres alimentaires (g 100 g),Polyols totaux (g 100 g),' +
      'Alcool (éthanol) (g 100 g),AG saturés (g 100 g),Sel chlorure de sodium (g 100 g),Sodium (mg 100 g)',
    '10,Fromage dur,1600,380,"25,5",traces,30,"< 0,2",0,-,0,20,"1,5",-',
  ),

  'cofid/proximates.csv': csv(
    'Food Code,Food Name,Protein (g),Fat (g),Carbohydrate (g),Energy (kcal) (kcal),Energy (kJ) (kJ),' +
      'Total sugars (g),Alcohol (g),AOAC fibre (g),Satd FA /100g fd (g),NSP (g)',
    '1-1,Soft cheese,10,20,Tr,220,920,Tr,,,12,',
    '1-2,One food,1,1,1,17,70,1,,1,1,',
    '1-2,Another food,1,1,1,17,70,1,,1,1,',
    '1-3,Little fibre,1,1,1,17,70,1,,N,1,0.5',
    '1-4,Much fibre,1,1,1,17,70,1,,N,1,4',
  ),
  'cofid/inorganics.csv': csv('Food Code,Sodium (mg)', '1-1,N', '1-2,1', '1-3,1', '1-4,1'),

  'usda-sr28/food_des.csv': csv('NDB_No,Long_Desc,ComName', '01001,"Crackers, plain",'),
  'usda-sr28/abbrev.csv': csv(
    'NDB_No,Energ_Kcal,Protein,Lipid_Tot,Carbohydrt,Fiber_TD,Sugar_Tot,Sodium,FA_Sat',
    '01001,420,9,10,74,4,,900,2',
  ),
  'usda-sr28/weight.csv': csv('NDB_No,Amount,Msre_Desc,Gm_Wgt', '01001,5,crackers,15'),

  'swiss/generic_foods.csv': csv(
    'ID,Name,Synonyms,Density,"Energy, kilojoules (kJ)","Energy, kilocalories (kcal)","Fat, total (g)",' +
      '"Fatty acids, saturated (g)","Carbohydrates, available (g)",Sugars (g),Dietary fibres (g),Protein (g),' +
      'Salt (NaCl) (g),Alcohol (g),Sodium (Na) (mg)',
    '7,Apple juice,,1.04,190,45,tr.,0,11,10,n.d.,0.1,0,0,2',
  ),
};

export const FOOD_LINES = [
  'ciqual:10|Cheese;hard cheese|Kaas|Queso|Fromage|dairy|cheese|5|slice:20|cuisine=dutch',
  'cofid:1-1|Soft cheese|Smeerkaas|Queso blando|Fromage à tartiner|dairy|cheese|3|spread:15|',
  'fndds:1|Bread|Brood|Pan|Pain|bread|general|4|slice:35|',
  'fndds:2|Cheese sandwich|Broodje kaas|Sándwich|Sandwich|dishes|general|4|piece:100|',
  'recipe:toast|Cheese toast|Kaastoast|Tostada|Tartine|dishes|general|2|piece:50|',
  'sr28:01001|Crackers|Crackers|Galletas|Crackers|bread|general|1|serving:15|',
  'swiss:7|Apple juice|Appelsap|Zumo|Jus|drinks|beverage|3|glass:200|fv=100',
];

export const INGREDIENT_LINES = ['fndds:2|bread:70;hard cheese:35', 'recipe:toast|bread:30;soft cheese:10'];

export const CURATION_FILES = {
  'sorts.psv': 'sort|words|holds|traits\ndish|||made',
  'regions.psv': 'regions|names|lang|food|portions\nUS|||*|fndds\nMX|||Apple juice|glass:300\nGB|crackers|en|Bread|',
  'names/gb-ie.psv': 'names|lang|food|portions|sides\nLunch Box|brand|Cheese sandwich|piece:150|Apple juice:200',
  'retired.psv': 'id|successor\nciqual:9|ciqual:10',
  'pantry/en.psv': 'names|food|portions\nloaf;heel of bread|Bread|piece:400',
  'pantry/nl.psv': 'names|food|portions',
  'pantry/es.psv': 'names|food|portions',
  'pantry/fr.psv': 'names|food|portions',
  'pantry/foods.psv': 'foods|twins|portions|drained|edible\nCheese||cup:113||0.9',
  'emoji.psv': 'emoji|food\n🧀|Cheese',
};
