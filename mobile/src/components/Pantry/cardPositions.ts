/** The position of a CardSegment among those that form one card. */
export interface CardPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function addCardPositions<Row>(rows: Row[]): (Row & CardPosition)[] {
  return rows.map((row, index) => ({
    ...row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
}
