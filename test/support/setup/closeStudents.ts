import { afterAll } from "vitest";
import { standIns } from "../services";
import { closeStudents } from "../students";

afterAll(async () => {
  await Promise.all([closeStudents(), standIns.resumeScheduler()]);
});
