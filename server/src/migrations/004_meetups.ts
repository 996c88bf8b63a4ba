export const meetups = `select 1`;
