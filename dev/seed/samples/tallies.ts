import { finishedWeeks, WEEK_MS } from "@porchlight/domain/insights";
import { collectionsOf } from "@porchlight/functions/store/collections";
import { randomInt, sample } from "es-toolkit";
import type { SeedTools } from "../seed";

const requestsByWeek = [41, 58, 66, 93, 104, 37, 3, 72];

const topicWeights = {
  "academic-stress": 6,
  homesick: 5,
  loneliness: 4,
  sleep: 3,
  roommates: 2,
  money: 1,
  family: 1,
};

/** Insights shows only finished weeks, which no call can reach back into, so these are written directly. */
export default async function seedTallies(
  { services: { db } }: Pick<SeedTools, "services">,
  campusId = "lakeview",
): Promise<void> {
  const topicIds = Object.entries(topicWeights).flatMap(([id, weight]) => Array<string>(weight).fill(id));
  const batch = db.batch();
  for (const [week, startsAt] of finishedWeeks(Date.now()).entries()) {
    for (let left = requestsByWeek[week] ?? 0; left > 0; left--) {
      const matched = left % 7 === 0 ? 0 : 1;
      batch.create(collectionsOf(db).tallies.doc(), {
        campusId,
        topicId: sample(topicIds),
        createdAt: startsAt + randomInt(WEEK_MS),
        matched,
        waitSeconds: matched * randomInt(10, 180),
        helpingSeconds: matched * randomInt(400, 1800),
      });
    }
  }
  await batch.commit();
}
