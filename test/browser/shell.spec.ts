import { expect, test } from "./support/test";

test("a second tab explains itself, and takes over when the first closes", async ({
  app,
  page,
  context,
}) => {
  await app.step({ do: "settings", changes: { language: "mr" } });
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(second.getByText("Tipan is open in another tab")).toBeVisible();

  await page.close();
  await expect(second.getByRole("tab", { name: "फाइल्स" })).toBeVisible();
});
