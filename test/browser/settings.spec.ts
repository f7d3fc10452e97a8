import { pdfPixels, pdfText } from "@/test/support/readers";

import { expect, samplePath, test } from "./support/test";

const pending = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem("pendingNotifications")).length);

const returnToApp = (page) =>
  page.evaluate(() => {
    for (const value of [true, false]) {
      Object.defineProperty(document, "hidden", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  });

test("acceptance 9: Reminders off", async ({ app, page, context }) => {
  await app.openTab("Settings");
  // Granting one permission refuses all the others.
  await context.grantPermissions(["camera"]);
  await returnToApp(page);
  await expect(page.getByText("Notifications blocked")).toBeVisible();
  await expect(app.button("Open system settings")).toBeVisible();

  await context.grantPermissions(["notifications"]);
  await returnToApp(page);
  await expect(page.getByText("Notifications blocked")).toBeHidden();
  await expect.poll(() => pending(page)).toBeGreaterThan(0);

  await page.getByRole("switch", { name: "Scan reminders" }).click();
  await expect.poll(() => pending(page)).toBe(0);
});

test("the name pattern, theme, motion and language apply at once and outlast a restart", async ({
  app,
  page,
}) => {
  await app.openTab("Settings");
  await app.expectAccessible();
  await app.tap(/Auto-name pattern/);
  await page.getByRole("textbox").fill("Bill HH:mm");
  await expect(page.getByRole("alert")).toHaveText("A name can't contain :");
  await expect(app.button("Save")).toBeDisabled();
  await page.getByRole("textbox").fill("Bill yyyy");
  await expect(page.getByText(/Preview: Bill 20\d\d$/)).toBeVisible();
  await app.tap("Save");

  const reduce = page.getByRole("switch", { name: "Reduce animations" });
  await page.emulateMedia({ reducedMotion: "reduce" });
  await expect(reduce).toBeChecked();
  await reduce.click();
  await expect(reduce).not.toBeChecked();

  await app.choose("Dark");
  await app.tap(/^About/);
  await app.tap("Licences");
  await app.expectAccessible();
  await app.tap(/^pdf-lib/);
  await expect(page.getByText("Permission is hereby granted")).toBeVisible();
  await app.tap("Close");
  await app.tap("Back");
  await app.tap(/App language/);
  await app.choose("हिंदी");
  await app.openTab("सेटिंग");

  await page.reload();
  await app.openTab("सेटिंग");
  await expect(page.getByText("Bill yyyy")).toBeVisible();
  await expect(page.getByRole("tablist")).toHaveCSS("background-color", "rgb(30, 41, 59)");
});

test("the app lock hides everything until the fingerprint matches", async ({ app, page }) => {
  let matches = true;
  page.on("dialog", (prompt) => (matches ? prompt.accept() : prompt.dismiss()));
  await app.openTab("Settings");
  await page.getByRole("switch", { name: "App lock" }).click();
  await expect(page.getByRole("switch", { name: "App lock" })).toBeChecked();

  matches = false;
  await returnToApp(page);
  await expect(page.getByText("That didn't unlock it")).toBeVisible();
  await expect(page.getByRole("tablist")).toBeHidden();
  await app.expectAccessible();

  matches = true;
  await app.tap("Unlock");
  await expect(page.getByRole("switch", { name: "App lock" })).toBeVisible();
});

test("a backup brings back what Delete all removed", async ({ app, page }, info) => {
  const box = { x: 300, y: 20, w: 100, h: 20 };
  await app.step({ do: "import", file: samplePath("Office papers.pdf"), ocr: false });
  await app.step({
    do: "mark",
    page: 1,
    kind: "highlight",
    rects: [Object.values(box)],
    color: "#FFD600",
  });
  await app.openTab("Settings");
  await app.tap(/^Backup and restore/);
  await app.expectAccessible();
  const backup = await app.sentBy(() => app.tap("Back up now"));
  await expect(page.getByText(`${backup.name} is in Downloads.`)).toBeVisible();
  await app.tap("OK");
  await app.tap("Back");

  await app.tap("Delete all documents");
  await app.tap("Delete all");
  await expect(page.getByText("0 documents")).toBeVisible();

  await app.tap(/Last backup: /);
  page.once("filechooser", (chooser) => chooser.setFiles(backup.file));
  await app.tap("Restore from a backup");
  await expect(page.getByText("1 document added.")).toBeVisible();

  const copy = info.outputPath("restored.pdf");
  await app.step({ do: "export", to: copy });
  expect(pdfText(copy)[0]).toContain("Tax invoice");
  expect(pdfPixels(copy).share(([red, , blue]) => red - blue > 60, box)).toBeGreaterThan(0.9);
});
