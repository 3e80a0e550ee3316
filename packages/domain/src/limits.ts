export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Every size, rate and duration of the product. A test holds the numbers in firestore.rules to these. */
export const limits = {
  messageLength: 1000,
  noteLength: 140,
  reportDetailsLength: 500,
  articleBodyBytes: 100_000,
  savedArticles: 200,
  // Android reads at most 2 MB an item and stores 6 MB in all, so even two copies leave room for the outbox.
  contentCacheBytes: 1_800_000,
  languages: 10,
  topics: 30,

  messageBurst: 20,
  messageIntervalMs: SECOND_MS,
  unsentFlagsPerLevel: 3,
  requestsPerHour: 20,

  offerMs: 60 * SECOND_MS,
  requestMs: 10 * MINUTE_MS,
  rematchMs: 30 * SECOND_MS,
  missedOffers: 3,
  leaseMs: 3 * MINUTE_MS,
  recentChatMs: DAY_MS,

  chatMs: 20 * MINUTE_MS,
  extensionMs: 10 * MINUTE_MS,
  extensions: 2,
  extendAnswerMs: 60 * SECOND_MS,
  endingSoonMs: 2 * MINUTE_MS,
  typingMarkMs: 25 * SECOND_MS,
  peerGoneMs: 2 * MINUTE_MS,
  cardGapMs: 5 * MINUTE_MS,
  outageMarkMs: 30 * SECOND_MS,

  transcriptMs: 10 * MINUTE_MS,
  closedRequestMs: DAY_MS,
  archiveMs: 30 * DAY_MS,
  usernameHoldMs: 30 * DAY_MS,

  helpingWeeks: 8,
  historyPage: 25,

  moderationPage: 25,
  queueCount: 99,
  resourceLineLength: 100,
  resourceDescriptionLength: 300,
  resourceUrlLength: 500,
  insightWeeks: 8,
  smallestCount: 5,
} as const;
