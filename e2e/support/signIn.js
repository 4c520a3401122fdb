/** Signs in from the Welcome screen. `displayName` is for a new user, who is asked for one. */
async function signInWithEmail(page, api, email, displayName) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Email me a code" }).click();

  const codeInput = page.getByRole("textbox", { name: "Six-digit code" });
  await codeInput.waitFor();
  await codeInput.fill(await api.getLatestCode(email.trim().toLowerCase()));

  if (displayName) {
    await page.getByRole("textbox", { name: "Your name" }).fill(displayName);
    await page.getByRole("button", { name: "Continue" }).click();
  }
}

module.exports = { signInWithEmail };
