export const priceSigns = (level: number) => '$'.repeat(level);
