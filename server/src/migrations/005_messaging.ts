export const messaging = `select 1`;
