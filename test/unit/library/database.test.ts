import { openDatabase } from "@/services/database";
import { MIGRATIONS } from "@/services/database/migrations";
import { changeSettings, getSettings } from "@/services/settings";
import { restartApp, startApp } from "@/test/support/device";

test("a migration that fails midway leaves the old library whole", async () => {
  const ctx = await startApp();
  await changeSettings(ctx, { theme: "dark" });

  const broken = [...MIGRATIONS, "DELETE FROM settings; DROP TABLE pages", "SELECT * FROM nowhere"];
  await expect(openDatabase(ctx.device.sql, broken)).rejects.toMatchObject({
    code: "SQLITE_ERROR",
  });

  const again = await restartApp(ctx);
  expect(getSettings(again).theme).toBe("dark");
  expect(await again.db.all("SELECT * FROM pages")).toHaveLength(0);
});

test("a write made during another's transaction is not rolled back with it", async () => {
  const ctx = await startApp();
  const failing = ctx.db.transaction(async () => {
    await new Promise((resume) => setTimeout(resume, 5));
    throw new Error("Cut short");
  });
  await Promise.allSettled([failing, changeSettings(ctx, { footerLink: false })]);

  expect(getSettings(await restartApp(ctx)).footerLink).toBe(false);
});

test("listeners hear of the tables in a commit, and nothing of a rollback", async () => {
  const { db } = await startApp();
  const heard = [];
  db.onChange((tables) => tables.has("folders") && heard.push([...tables]));
  const add = (tx) => tx.run("INSERT INTO folders VALUES ('a', 'Bills', 'bills')");

  await db.transaction(add);
  await expect(db.transaction(add)).rejects.toBeDefined();
  expect(heard).toEqual([["folders"]]);
});
