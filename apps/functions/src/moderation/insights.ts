import {
  canSplit,
  finishedWeeks,
  WEEK_MS,
  type WeekTotals,
  withoutSmallCounts,
} from "@porchlight/domain/insights";
import { AggregateField, type Query } from "firebase-admin/firestore";
import type { Handler } from "../handler";
import { asModerator } from "./moderator";

async function totalsOf(tallies: Query, startsAt: number, topicIds: string[]): Promise<WeekTotals> {
  const week = tallies.where("createdAt", ">=", startsAt).where("createdAt", "<", startsAt + WEEK_MS);
  const sums = await week
    .aggregate({
      requests: AggregateField.count(),
      matched: AggregateField.sum("matched"),
      waitSeconds: AggregateField.sum("waitSeconds"),
      helpingSeconds: AggregateField.sum("helpingSeconds"),
    })
    .get();
  const topics = await Promise.all(
    (canSplit(sums.data().requests) ? topicIds : []).map(async (topicId) => {
      const counted = await week.where("topicId", "==", topicId).count().get();
      return { topicId, count: counted.data().count };
    }),
  );
  return { ...sums.data(), startsAt, topics };
}

export const campusInsights: Handler<"campusInsights"> = (services, caller) =>
  asModerator(services, caller, async ({ store, now }, { campusId }) => {
    const tallies = store.tallies.where("campusId", "==", campusId);
    const topicIds = (await store.topics.select().get()).docs.map(({ id }) => id);
    const weeks = await Promise.all(
      finishedWeeks(now).map((startsAt) => totalsOf(tallies, startsAt, topicIds)),
    );
    return weeks.map(withoutSmallCounts);
  });
