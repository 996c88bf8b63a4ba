export const academies = `select 1`;
