/** Noon temperatures in °C, Monday to Sunday. */
export const readings: Record<string, number[]> = {
  Hanoi: [26, 27, 29, 28, 27, 26, 29],
  Lisbon: [18, 19, 21, 20, 19, 18, 19],
  Nairobi: [22, 23, 22, 24, 23, 21, 22],
  Oslo: [],
};
