export const myGear = {};
