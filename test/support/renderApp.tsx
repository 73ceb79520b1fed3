import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createTestEnvironment } from "./testServices";
import { App } from "../../App";

const appStateListeners = new Set();

AppState.addEventListener.mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

/** Lets queued database work and zero-delay timers finish, and renders their results. */
export function flushTasks() {
  return act(() => jest.advanceTimersByTimeAsync(0));
}

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function mountApp({ services }) {
  AppState.currentState = "active";
  services.hideSplashScreen.mockClear();
  render(<App services={services} />);
  await waitFor(() => expect(services.hideSplashScreen).toHaveBeenCalled());
  await flushTasks();
}

export async function renderApp(options) {
  const environment = await createTestEnvironment(options);
  await mountApp(environment);
  return environment;
}

export async function relaunchApp(environment) {
  screen.unmount();
  await mountApp(environment);
}

export async function setAppState(status) {
  AppState.currentState = status;
  act(() => [...appStateListeners].forEach((listener) => listener(status)));
  await flushTasks();
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushTasks();
}

export async function pressButtons(...names) {
  for (const name of names) await pressControl("button", name);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushTasks();
}

export async function setSwitch(label, isOn) {
  fireEvent(screen.getByLabelText(label), "valueChange", isOn);
  await flushTasks();
}

/** Testing Library's role queries and `toBeChecked` know only the iOS switch. */
export function isSwitchOn(label) {
  const { value, on } = screen.getByLabelText(label).props;
  return value ?? on;
}

export function setPickedFile({ services }, text, name = "file.csv") {
  services.files.pickFile.mockResolvedValue({
    status: "picked",
    name,
    bytes: Uint8Array.from(Buffer.from(text)),
  });
}
