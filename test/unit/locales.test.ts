import { en, hi, mr } from "@/locales";

const flatten = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const blanksOf = (text) =>
  [...new Set(text.match(/{{.*?}}/g))].filter((blank) => blank !== "{{count}}").sort();

const shapeOf = (strings) =>
  Object.fromEntries(flatten(strings).map(([key, text]) => [key, blanksOf(text)]));

describe.each(Object.entries({ hi, mr }))("%s", (_, strings) => {
  test("has the same strings as English, with the same blanks", () => {
    expect(shapeOf(strings)).toEqual(shapeOf(en));
  });

  test("leaves no sentence in English", () => {
    const english = ([, text]) =>
      /[a-z]{3}/.test(text.replace(/{{.*?}}|\.\w+/g, "")) && !/\p{Script=Devanagari}/u.test(text);
    expect(flatten(strings).filter(english)).toEqual([]);
  });
});
