// Energy is stored in kcal; kilojoules are for typing and showing only. Null means unknown, and stays unknown.

export const KJ_PER_KCAL = 4.184;

export const kjOf = (kcal) => (kcal == null ? null : kcal * KJ_PER_KCAL);

export const kcalOfKj = (kj) => (kj == null ? null : kj / KJ_PER_KCAL);
