import { createServer } from "node:http";
import { sideSchema } from "@porchlight/domain/activity";
import cors from "cors";
import express, { type ErrorRequestHandler } from "express";
import { z } from "zod";
import { addressesFrom } from "../addresses";
import { connectServices } from "../adminServices";
import { skipToNextDeadline } from "../timeTravel";
import { createPracticePeers } from "./practicePeer";
import { createPushCarrier } from "./pushCarrier";
import { startScheduler } from "./scheduler";

const addresses = addressesFrom(Number(process.env.PORCHLIGHT_APP_PORT));
const appOrigins = [addresses.host, "localhost"].map((host) => `http://${host}:${addresses.ports.app}`);
const services = connectServices(addresses);

const app = express().use(cors({ origin: appOrigins }), express.json());
const server = createServer(app);
const pushes = createPushCarrier(server);
const scheduler = startScheduler(services);
const callPracticePeer = createPracticePeers(services, addresses);

app.post("/users/:uid/pushes", ({ params, body }, response) => {
  pushes.send(params.uid, body);
  response.json(null);
});

app.get("/users/:uid/pushes", ({ params }, response) => {
  response.json(pushes.logOf(params.uid));
});

app.post("/users/:uid/taps", ({ params, body }, response) => {
  pushes.tap(params.uid, body);
  response.json(null);
});

app.post("/users/:uid/practice", async ({ params, body }, response) => {
  await callPracticePeer(params.uid, sideSchema.parse(body.side));
  response.json(null);
});

app.post("/users/:uid/skips", async ({ params }, response) => {
  await skipToNextDeadline(services, params.uid);
  response.json(null);
});

app.post("/scheduler", async (request, response) => {
  await scheduler.setPaused(z.object({ paused: z.boolean() }).parse(request.body).paused);
  response.json(null);
});

const answerInWords: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  response.status(500).type("text").send(error.message);
};
app.use(answerInWords);

server.listen(addresses.ports.standIns, addresses.host);
