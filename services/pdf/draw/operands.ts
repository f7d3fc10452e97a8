// Numbers and colours as a content stream spells them.

/** To a thousandth, and so never with an exponent, which PDF does not know (7.3.3). */
export function numbers(...values: number[]): string {
  return values.map((value) => Math.round(value * 1000) / 1000).join(" ");
}

/** From #RRGGBB. */
export function rgb(color: string): string {
  return numbers(...[1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16) / 255));
}
