export const circlePath = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

export const upperHalfPath = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 0 1 ${2 * radius} 0z`;

export const dashPath = (x, y, radius) =>
  `M${x - radius} ${y - 1}h${2 * radius}v2h${-2 * radius}z`;
