/** "1 ballot", "1,200 answers" */
export const countWords = (count: number, thing: string) =>
  `${count.toLocaleString('en')} ${thing}${count === 1 ? '' : 's'}`;

/** "Maya", "Maya and Jonas", "Maya, Jonas and Priya" */
export const listWords = (items: string[]) =>
  [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
