export const limits = {
  entryText: 100_000,
  text: 5_000,
  name: 200,
  listItems: 500,
  jsonBytes: 1024 * 1024,
  fileBytes: 25 * 1024 * 1024,
  imagePixels: 100_000_000,
  importRows: 20_000,
  pageRows: 200,
  calendarDays: 92,
  shortestPassword: 10,
};
