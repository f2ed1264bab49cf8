// Words that can stand for each other in any food's name: regional words and other spellings, folded and singular.
// Search treats them as it does plurals, so "jugo de pera" finds "Zumo de pera" without a synonym of its own.

const GROUPS = {
  en: `tinned canned, yoghurt yogurt yog yogh, soya soy, wholemeal wholewheat, flavoured flavored, savoury savory,
    doughnut donut, omelette omelet, chilli chili, prawn shrimp, courgette zucchini, aubergine eggplant, fillet filet,
    pitta pita, lasagne lasagna, liquorice licorice, whisky whiskey, skimmed skim, barbecue barbeque bbq,
    vegetable veggie veg, beetroot beet, rocket arugula, linseed flaxseed, light lite, fibre fiber, stock broth,
    decaffeinated decaf, mayonnaise mayo, hummus houmous, roast roasted, grilled broiled,
    sauteed saute, cocoa cacao, chocolate choc choccy, spaghetti spag, sandwich sarnie sw, cauliflower cauli,
    strawberry strawb, bolognese bolognaise`,
  nl: `ui ajuin, aardappel pieper, sinaasappel appelsien, jam confituur, biet kroot, witlof witloof,
    selderij selder, mayonaise mayo, vegetarisch vegetarische vega`,
  es: `zumo jugo, patata papa, melocoton durazno, fresa frutilla, aguacate palta, cacahuete cacahuate mani,
    guisante arveja chicharo, alubia frijol poroto, albaricoque damasco chabacano, gamba camaron, soja soya,
    yogur yogurt, desnatado descremado, semidesnatado semidescremado, pudin budin, remolacha betabel betarraga,
    cerdo puerco chancho, beicon bacon, brocoli brecol, lata conserva enlatado, loncha lonja, tomate jitomate`,
  fr: `yaourt yogourt, conserve boite appertise, surgele congele, cacahuete arachide, myrtille bleuet,
    canneberge cranberry, chocolat choco, saint st, sainte ste`,
};

/** [{lang, words}] */
export const SAME_WORDS = Object.entries(GROUPS).flatMap(([lang, groups]) =>
  groups.split(',').map((group) => ({ lang, words: group.trim().split(' ') })),
);
