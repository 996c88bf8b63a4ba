export const progress = `select 1`;
