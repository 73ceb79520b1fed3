import { decodeUtf8 } from "./decodeUtf8";

it("decodes multi-byte characters", () => {
  expect(decodeUtf8(Buffer.from("Café €5 🍜"))).toBe("Café €5 🍜");
});

it("removes the BOM", () => {
  expect(decodeUtf8(Buffer.from("\uFEFFDate"))).toBe("Date");
});

it.each([
  ["Latin-1", Buffer.from("Café,5", "latin1")],
  ["UTF-16 with a BOM", Buffer.from("\uFEFFDate", "utf16le")],
  ["UTF-16 without a BOM", Buffer.from("Date", "utf16le")],
  ["a workbook", Buffer.from([0x50, 0x4b, 0x03, 0x04, 0x14, 0x00])],
])("returns null for %s", (_, bytes) => {
  expect(decodeUtf8(bytes)).toBeNull();
});
