import { screen } from "@testing-library/react-native";

import { AHEAD_MONTH, BEHIND_MONTH, buildData } from "../../../test/support/builders";
import { pressButtons, pressControl, renderApp, setSwitch } from "../../../test/support/renderApp";

let services;

beforeEach(async () => {
  ({ services } = await renderApp({ data: buildData([AHEAD_MONTH, BEHIND_MONTH]), isPro: true }));
  await pressButtons(/^Rate Card/);
});

it("has no amount in the image or its label at first", () => {
  const image = screen.getByRole("img");

  expect(image).not.toHaveTextContent(/\$/);
  expect(image).toHaveAccessibleName(
    "Rate card for November 2026: 25% of my income saved. Flex Fund behind plan",
  );
});

it("shows amounts once they are switched on", async () => {
  await setSwitch("Show amounts", true);

  expect(screen.getByText("Flex Fund −$200.00")).toBeOnTheScreen();
});

it("shares a PNG of the chosen month", async () => {
  await pressButtons(/^Month/);
  await pressControl("radio", "October 2026");

  await pressButtons("Share");

  expect(services.files.shareFile).toHaveBeenCalledWith({
    baseName: "keeprate-october-2026",
    type: "png",
    content: "cG5n",
    encoding: "base64",
  });
});

it.each(["captureView", "shareFile"])("reports a failure of %s", async (methodName) => {
  services.files[methodName].mockRejectedValue(new Error("ENOSPC"));

  await pressButtons("Share");

  expect(screen.getByRole("alert")).toHaveTextContent(/^Could not share the card/);
});
