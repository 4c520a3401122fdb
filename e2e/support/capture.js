const path = require("node:path");

const { expect, test } = require("@playwright/test");

const { setFontScale } = require("./device");

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const AXE_SCRIPT_PATH = require.resolve("axe-core/axe.min.js");
const NARROW_VIEWPORT = { width: 320, height: 640 };
const FAILING_IMPACTS = ["serious", "critical"];
const MAX_CAPTURE_ATTEMPTS = 8;

const LARGE_FONT_SCALE = 2;

/** The "accessibility" project runs the same specs as "screenshots", and saves no image. */
const shouldSaveImages = () => test.info().project.name === "screenshots";

/** Repeats the screenshot until two in a row are equal, so that no transition is in the picture. */
async function saveStableScreenshot(page, name) {
  const options = { path: path.join(OUTPUT_DIRECTORY, `${name}.png`), animations: "disabled" };
  let previousImage = await page.screenshot(options);
  for (let attempt = 1; attempt < MAX_CAPTURE_ATTEMPTS; attempt += 1) {
    const image = await page.screenshot(options);
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

/** Runs in the page, and returns one description per violating element. */
async function listViolations(impacts) {
  const { violations } = await window.axe.run({ resultTypes: ["violations"], elementRef: true });

  // This rule counts aria-hidden initials and the tab badge as label text. Rows with an avatar
  // also have a spoken summary as their label.
  const hasDecorativeText = (element) =>
    element.matches("a[role=tab]") ||
    [...element.querySelectorAll("[aria-hidden=true]")].some((node) =>
      /\p{L}/u.test(node.textContent),
    );
  const isExempt = (ruleId, element) =>
    ruleId === "label-content-name-mismatch" && hasDecorativeText(element);

  return violations
    .filter(({ impact }) => impacts.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes
        .filter(({ element }) => !isExempt(id, element))
        .map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

/** Runs in the page. Resolves once React has rendered the pending updates. */
function waitForRender() {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

async function scanAccessibility(page, name) {
  await page.evaluate(waitForRender);
  // Injecting axe costs twice as much as a scan, so it happens once per page.
  if (await page.evaluate(() => !window.axe)) await page.addScriptTag({ path: AXE_SCRIPT_PATH });
  const violations = await page.evaluate(listViolations, FAILING_IMPACTS);
  expect.soft(violations, `axe violations in ${name}`).toEqual([]);
}

/** Saves screenshots/{name}.png, and fails the test on a serious or critical axe violation. */
async function captureState(page, name) {
  if (shouldSaveImages()) await saveStableScreenshot(page, name);
  await scanAccessibility(page, name);
}

/** Captures a content state in light, {name}-dark, {name}-narrow (320 pt) and {name}-large-text. */
async function captureContent(page, name) {
  await captureState(page, name);

  await page.emulateMedia({ colorScheme: "dark" });
  await captureState(page, `${name}-dark`);
  await page.emulateMedia({ colorScheme: "light" });

  if (!shouldSaveImages()) return;

  const viewport = page.viewportSize();
  await page.setViewportSize(NARROW_VIEWPORT);
  await saveStableScreenshot(page, `${name}-narrow`);
  await page.setViewportSize(viewport);

  await setFontScale(page, LARGE_FONT_SCALE);
  await saveStableScreenshot(page, `${name}-large-text`);
  await setFontScale(page, 1);
}

module.exports = { captureContent, captureState };
