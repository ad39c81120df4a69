export const gearCheck = {};
