import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { BackHandler, Switch, Text } from "react-native";

import Button from "./Button/Button";
import Dialog from "./Dialog/Dialog";
import { DialogProvider } from "./Dialog/DialogProvider";
import ErrorBoundary from "./ErrorBoundary/ErrorBoundary";
import SettingsRow from "./SettingsRow/SettingsRow";
import Sheet from "./Sheet/Sheet";
import { SheetProvider } from "./Sheet/SheetProvider";

afterEach(() => jest.restoreAllMocks());

/** Returns a function that presses Android's Back button and returns whether it was handled. */
function spyOnBackButton() {
  const spy = jest.spyOn(BackHandler, "addEventListener");
  return () => spy.mock.calls.at(-1)[1]();
}

function renderDialog(dialogProps) {
  render(
    <DialogProvider>
      <Text>Screen content</Text>
      <Dialog visible title="Leave?" confirmLabel="Leave" {...dialogProps} />
    </DialogProvider>,
  );
}

test("Button throws without a label", () => {
  expect(() => render(<Button />)).toThrow("Button requires a non-empty label");
});

test("a loading Button ignores presses", () => {
  const onPress = jest.fn();
  render(<Button label="Save" loading onPress={onPress} />);

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(onPress).not.toHaveBeenCalled();
});

test("Android Back closes a Sheet instead of navigating", () => {
  const pressBack = spyOnBackButton();
  const onClose = jest.fn();
  render(
    <SheetProvider>
      <Sheet visible title="Invite" onClose={onClose} />
    </SheetProvider>,
  );

  expect(pressBack()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  [false, 1],
  [true, 0],
])(
  "Android Back on a Dialog with loading=%s calls onCancel %i times",
  (loading, expectedCallCount) => {
    const pressBack = spyOnBackButton();
    const onCancel = jest.fn();
    renderDialog({ loading, onCancel });

    act(() => void pressBack());

    expect(onCancel).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test("an open Dialog hides the screen from screen readers", () => {
  renderDialog();

  expect(screen.getByText("Leave?")).toBeOnTheScreen();
  expect(screen.queryByText("Screen content")).toBeNull();
});

test("a Sheet hides the screen from screen readers only while it is open", () => {
  const createElement = (visible) => (
    <SheetProvider>
      <Text>Screen content</Text>
      <Sheet visible={visible} title="Invite" />
    </SheetProvider>
  );

  render(createElement(true));
  expect(screen.getByText("Invite")).toBeOnTheScreen();
  expect(screen.queryByText("Screen content")).toBeNull();

  screen.rerender(createElement(false));
  expect(screen.getByText("Screen content")).toBeOnTheScreen();
});

test("a switch has the label prop that the native view reads", () => {
  render(<SettingsRow label="App lock" onSwitchChange={jest.fn()} />);

  expect(screen.UNSAFE_getByType(Switch).props.accessibilityLabel).toBe("App lock");
});

test("Retry in ErrorBoundary renders the children again", () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const renderContent = jest.fn(() => {
    throw new Error("Render failure");
  });
  const Content = () => renderContent();
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  renderContent.mockReturnValue(<Text>Recovered</Text>);

  fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
