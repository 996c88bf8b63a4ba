/** Every stated limit, read by the forms, the API's schemas and the server. */
export const LIMITS = {
  displayName: { min: 2, max: 80 },
  searchText: { min: 2, max: 100 },
  shortText: { min: 1, max: 140 },
  longText: { min: 0, max: 2000 },
  prize: { min: 0, max: 140 },
  weightKg: { min: 30, max: 250 },
  stripes: { min: 0, max: 4 },
  age: { min: 13, max: 120 },
  price: { min: 0, max: 99_999 },
  durationMin: { min: 1, max: 1440 },
  codePointsPerCharacter: 32,
  textBytes: 16 * 1024,
  jsonBytes: 64 * 1024,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 60_000_000,
  codeDigits: 6,
  codeMinutes: 10,
  // These three are for one email from one network address.
  triesPerCode: 5,
  wrongTriesPerDay: 20,
  codesPerEmailPerHour: 5,
  // These three are for one email from all addresses together.
  wrongTriesFromAllPerDay: 100,
  codesFromAllPerHour: 20,
  minutesBetweenFurtherCodes: 5,
  codesPerAddressPerHour: 300,
  meetupsSentPerDay: 100,
  reportsPerDay: 50,
  megabytesSavedPerDay: 20,
  requestsPerMinute: 1200,
  tokenIdleDays: 30,
  pageSize: 20,
} as const;

export interface Range {
  min: number;
  max: number;
}
