export const pick = (items, number) => items[number % items.length];
