import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp, seedGroup, server } from "./renderApp";
import { pressButton, typeText } from "./screenActions";

/** The fixture of the Give tests: Ann has 40N to give. Seeded again for each test. */
export let ann;
export let bo;
export let priya;
export let group;

beforeEach(() => {
  ({ ann, bo, priya, group } = seedGroup());
  server.getMembership(group, ann).givingBalance = 40;
});

export const openGive = (params) =>
  renderApp({ user: ann, route: "Give", params: { groupId: group.id, ...params } });
export const getGivingBalance = () => server.getMembership(group, ann).givingBalance;
export const findButton = (name) => screen.findByRole("button", { name });

export async function toggleRecipient(name) {
  fireEvent.press(await screen.findByRole("checkbox", { name }));
}

export async function fillForm({
  names = ["Bo Lindqvist"],
  amount = 25,
  reason = "Covered my shift",
  ...params
} = {}) {
  const app = await openGive(params);
  for (const name of names) await toggleRecipient(name);
  await typeText("Amount", String(amount));
  await typeText("What for?", reason);
  return app;
}

export async function confirmGift() {
  const app = await fillForm();
  await pressButton("Give 25N to Bo");
  return app;
}
