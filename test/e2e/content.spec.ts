import { DAY_MS } from "@porchlight/domain/limits";
import { typedArticle } from "../support/articles";
import { checkScreen, expect, test } from "../support/browser";
import { publish, unpublishAll } from "../support/editor";
import { newCampus, newStudent } from "../support/students";

test.afterEach(unpublishAll);

const clipboard = ["clipboard-read", "clipboard-write"];
const copied = (page) => page.evaluate(() => navigator.clipboard.readText());

test("a student browses, searches, saves an article and asks to talk about it", async ({ openApp }) => {
  const student = await newStudent(await newCampus(), { topics: ["homesick", "sleep"] });
  const page = await openApp(student, { permissions: clipboard });
  await expect(page.getByRole("link", { name: "Sleep in exam season" })).toBeVisible();

  await page.getByRole("tab", { name: "Content" }).click();
  await expect(page.getByRole("link").first()).toContainText(
    /When campus isn’t home yet.*min · matches your topics/,
  );
  await checkScreen(page, "content");

  // Far enough down for the list to have recycled its rows.
  await page.getByRole("link").first().focus();
  const rows = [];
  for (let step = 0; step < 25; step++) {
    await page.keyboard.press("Tab");
    const focused = page.locator("[data-row]:focus-within");
    rows.push(Number(await focused.getAttribute("data-row")));
    await expect(page.locator(`[data-row="${rows.at(-1) + 3}"]`)).toBeAttached();
  }
  expect(rows).toEqual([...new Set(rows)].sort((a, b) => a - b));

  const search = page.getByRole("searchbox", { name: "Search articles" });
  await page.getByRole("radio", { name: "Saved" }).click();
  await expect(page.getByText("Nothing saved yet")).toBeVisible();
  await search.pressSequentially("RÓOMMATE tal");
  await expect(page.getByText("No matches in Saved")).toBeVisible();
  await checkScreen(page, "content-no-matches");
  await page.getByRole("button", { name: "Search all articles" }).click();
  await expect(page.getByRole("link").first()).toContainText("The roommate talk");
  await page.getByRole("link").first().press("Enter");

  await expect(page.getByRole("heading", { level: 1, name: "The roommate talk" })).toBeVisible();
  await page.getByRole("button", { name: "Save article" }).click();
  await student.until(({ user }) => user.savedArticles?.includes("the-roommate-talk"));
  await page.getByRole("button", { name: "Share link" }).click();
  await expect.poll(() => copied(page)).toBe(page.url());
  await expect(page.getByRole("heading", { name: "Keep reading" })).toBeVisible();

  await page.getByRole("button", { name: "Talk to someone about this" }).click();
  await expect(page.getByRole("radio", { name: "Roommates" })).toBeChecked();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Clear search" }).click();
  await page.getByRole("radio", { name: "Money" }).click();
  await expect(page.getByRole("link")).toHaveText([
    /When the money runs out/,
    /Ways to say/,
    /A budget with only/,
  ]);
  await page.getByRole("radio", { name: "Saved" }).click();
  await expect(page.getByRole("link")).toHaveText([/The roommate talk/]);
});

const everyBlock = `An opening line with **bold**, *italic*, ~~struck~~ and \`code\`,
wrapped by the editor.

## A heading

3. Third
4. Fourth, which runs on for long enough to need a second line on a phone
   - Nested

> A quote.\\
> Its second line.

### A smaller heading

| Day | Breakfast | Lunchtime | Afternoon | Evening | Cost |
| --- | --- | --- | --- | --- | ---: |
| Monday | Oatmeal | | Apple | Noodles | $9 |

![A bowl of soup](https://pictures.example/soup.svg "Sunday’s soup")

![A local file](file:///photo.png)

---

<script>document.title = "ran"</script> <b>raw</b>

[A recipe](https://recipes.example/soup), [the line](tel:988) and [a trick](javascript:alert(1)).`;

test("what an editor types is shown well, or hidden, or reported", async ({
  openApp,
  allowConsole,
  complaints,
}) => {
  allowConsole(/Skipped articles\/malformed/, /403|permission-denied/);
  await publish({
    "articles/café & soup?": typedArticle({
      title: "Cooking for one",
      category: "food",
      bodyMarkdown: everyBlock,
    }),
    "articles/naps": typedArticle({ title: "On naps", category: "sleep " }),
    "articles/scheduled": typedArticle({ title: "Not yet", publishedAt: new Date(Date.now() + DAY_MS) }),
    "articles/malformed": typedArticle({ title: "Half written", bodyMarkdown: 12 }),
  });
  const page = await openApp(await newStudent(await newCampus()), {
    path: "/content",
    prepare: (tab) =>
      tab.context().route("https://*.example/**", (route) =>
        route.fulfill({
          contentType: "image/svg+xml",
          body: '<svg xmlns="http://www.w3.org/2000/svg" width="900" height="300"><circle cx="450" cy="150" r="110" fill="coral"/></svg>',
        }),
      ),
  });

  await page.getByRole("radio", { name: /sleep/i }).click();
  await expect(page.getByRole("link", { name: "On naps" })).toContainText("Sleep · 1 min");
  await expect(page.getByText(/Not yet|Half written/)).toHaveCount(0);
  expect(complaints.join()).toContain("Skipped articles/malformed. Check its bodyMarkdown.");
  expect(complaints.join()).not.toContain("Half written");

  await page.getByRole("radio", { name: "Food" }).click();
  await page.getByRole("link", { name: "Cooking for one" }).click();
  await expect(page).toHaveURL(/\/article\//);
  await page.reload();
  await expect(page.getByRole("heading", { level: 2, name: "A heading" })).toBeVisible();
  await expect(page.getByRole("listitem")).toHaveText([/^3\.Third/, /^4\.Fourth/, "•Nested"]);
  await expect(page.getByRole("columnheader")).toHaveCount(6);
  await expect(page.getByRole("img", { name: "A bowl of soup" })).toBeVisible();
  await expect(page.getByText("A local file")).toBeVisible();
  await expect(page.getByText('<script>document.title = "ran"</script> <b>raw</b>')).toBeVisible();
  await expect(page.getByText("a trick")).toBeVisible();
  await expect(page.getByRole("link", { name: "a trick" })).toHaveCount(0);
  await checkScreen(page, "article");

  const opening = page.context().waitForEvent("page");
  await page.getByRole("link", { name: "A recipe" }).press("Enter");
  await expect(await opening).toHaveURL("https://recipes.example/soup");
  await page.getByRole("link", { name: "the line" }).click();
  await expect(page.getByRole("dialog", { name: "Call 988" })).toBeVisible();

  await page.goto("/article/scheduled");
  await expect(page.getByText("This article isn’t here")).toBeVisible();
  await page.getByRole("button", { name: "Browse articles" }).click();
  await expect(page.getByRole("searchbox")).toBeVisible();
});

test("Resources puts emergencies first and keeps to the campus and its country", async ({ openApp }) => {
  const campus = await newCampus({ country: "GB" });
  await publish({
    "resources/clinic": {
      campusId: campus.id,
      name: "Clinic",
      kind: "Health",
      url: "clinic.example",
      hours: "Mon-Fri 09:00-17:00",
      pinned: false,
    },
    "resources/security": {
      campusId: campus.id,
      name: "Security",
      kind: "emergency",
      phone: "01632 960111",
      pinned: false,
    },
    "resources/night": {
      campusId: null,
      country: "UK",
      name: "Night line",
      kind: "counseling",
      text: "07700 900123",
      pinned: false,
    },
    "resources/elsewhere": { campusId: "elsewhere", name: "Their clinic", kind: "health", pinned: false },
  });
  const page = await openApp(await newStudent(campus), { path: "/resources", permissions: clipboard });

  await expect(page.getByRole("heading", { level: 3 })).toHaveText([
    "Samaritans",
    "Shout",
    "Security",
    "Night line",
    "Clinic",
  ]);
  await expect(page.getByRole("button", { name: "Call 999" })).toBeVisible();
  await expect(page.getByText("Mon–Fri 9 AM–5 PM")).toBeVisible();
  await checkScreen(page, "resources");

  await page.getByRole("button", { name: "Call 01632 960111, Security" }).click();
  await page.getByRole("button", { name: "Copy" }).click();
  await expect.poll(() => copied(page)).toBe("01632 960111");
});
