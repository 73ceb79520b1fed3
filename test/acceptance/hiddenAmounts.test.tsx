import { screen } from "@testing-library/react-native";

import { buildDataset } from "../../dev/datasets";
import { buildData, NOW } from "../support/builders";
import { pressButtons, relaunchApp, renderApp, setPickedFile } from "../support/renderApp";

/** A currency sign before a digit, two decimals, or the draft's income as typed. */
const AMOUNT_PATTERN = /\$\s?\d|\d\.\d\d(?!%)|5800/;

const data = buildDataset("sample", NOW);
data.settings.insightMode = "expert";
data.snapshots.unshift({ amountHundredths: 100_000, recordedAt: "2026-01-01T12:00:00.000Z" });
data.months.push(...buildData([{ income: 5800, spent: 2901, isDraft: true }]).months);

function collectTexts(node) {
  if (typeof node === "string") return [node];
  const { value, placeholder, accessibilityLabel, "aria-label": ariaLabel } = node.props;
  return [
    value,
    placeholder,
    accessibilityLabel,
    ariaLabel,
    ...node.children.flatMap(collectTexts),
  ];
}

function findAmounts() {
  return collectTexts(screen.root).filter(
    (text) => typeof text === "string" && AMOUNT_PATTERN.test(text),
  );
}

it("finds amounts while they are shown", async () => {
  await renderApp({ data });

  expect(findAmounts()).toContain("+$7,428.62");
});

it("keeps amounts hidden after a relaunch", async () => {
  const environment = await renderApp({ data });
  await pressButtons("Hide amounts");

  await relaunchApp(environment);

  expect(screen.getByTestId("flex-fund")).toHaveTextContent("••••");
});

describe("with amounts hidden", () => {
  let environment;

  beforeEach(async () => {
    environment = await renderApp({
      data,
      isPro: true,
      preferences: { areAmountsHidden: true },
    });
    setPickedFile(environment, "Date,Income,Spending,Amount\n2026-12-01,5800,2901.55,-84.15");
  });

  it.each([
    ["the Cockpit", []],
    ["the month list", ["See all"]],
    ["Month Detail", [/^November 2026/]],
    ["Monthly Close", ["Monthly Close"]],
    ["the copy sheet", ["Monthly Close", "Copy from November"]],
    ["an import problem", ["Monthly Close", /^Import spending/, "Choose a file"]],
    ["Pulse", ["Pulse"]],
    ["FI Plan", [/^Financial independence/]],
    ["Trajectory", ["Trajectory"]],
    ["the Rate Card", [/^Rate Card/]],
    ["Settings", ["Settings"]],
    ["the net-worth sheet", ["Settings", /^Net worth/]],
    ["the month import", ["Settings", "Import months", "Choose a file"]],
    ["the column sheet", ["Settings", "Import months", "Choose a file", /^Columns/, /^Income$/]],
    ["Backup", ["Settings", /^Save a backup/]],
  ])("finds no amount on %s", async (_, buttons) => {
    await pressButtons(...buttons);

    expect(findAmounts()).toEqual([]);
  });

  it("finds no amount in the list of outflows", async () => {
    setPickedFile(environment, "Date,Amount\n2026-12-01,-84.15");

    await pressButtons("Monthly Close", /^Import spending/, "Choose a file", "Select none");

    expect(findAmounts()).toEqual([]);
  });

  it("keeps the rate and the date", () => {
    expect(screen.getByTestId("savings-rate")).toHaveTextContent("47.5%");
    expect(screen.getByTestId("fi-date")).toHaveTextContent("March 2039");
  });

  it("keeps the figures in the lock confirmation", async () => {
    await pressButtons("Monthly Close", "Lock month");

    expect(screen.getByText("$5,800.00")).toBeOnTheScreen();
  });
});
