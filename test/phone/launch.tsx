// Starts the app from its real entry, and uses it as a finger would.
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { AppRegistry, DeviceEventEmitter } from "react-native";
import { configureReanimatedLogger, ReanimatedLogLevel } from "react-native-reanimated";

const mockScreen = { x: 0, y: 0, width: 360, height: 600 };

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => mockScreen,
  measureFirstChildLayout: () => mockScreen,
  measureItemLayout: () => ({ ...mockScreen, height: 80 }),
}));

// It warns of each native view that it cannot find.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const registering = jest.spyOn(AppRegistry, "registerComponent");

/** Calling it again is what Android does when it rebuilds the screens of a running app. */
export function launch() {
  // The app's jobs draw whenever they finish, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  require("@/index");
  const [, provide] = registering.mock.calls.findLast(([name]) => name === "main");
  const Root = provide();
  render(<Root />);
}

const measured = new WeakSet();

/** Nothing is laid out under Jest, so each view that asks is told that it fills the screen. */
function layOut() {
  const asking = screen.UNSAFE_root.findAll(
    (node) => node.type === "View" && node.props.onLayout && !measured.has(node),
  );
  for (const view of asking) {
    measured.add(view);
    view.props.onLayout({ persist() {}, nativeEvent: { layout: mockScreen } });
  }
}

/** A browser shows text that lies outside a Text. A phone does not. */
const bareText = (node) =>
  (node.children ?? []).flatMap((child) => {
    if (typeof child !== "string") return bareText(child);
    return node.type === "Text" ? [] : child;
  });

export async function until(check) {
  const found = await waitFor(
    () => {
      layOut();
      return check();
    },
    { interval: 100, onTimeout: (error) => error },
  );
  expect(bareText({ children: [screen.toJSON()].flat() })).toEqual([]);
  return found;
}

const control = (name, role = "button") => screen.getByRole(role, { name, disabled: false });

export const see = (name, role) => until(() => control(name, role));

export const tap = (name, role) => until(() => void fireEvent.press(control(name, role)));

export const pressBack = () => act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
