import { Refusal } from "@porchlight/domain/refusal";
import { findStudent, loadChatter } from "../account/student";
import { startChat } from "../chat/lifecycle";
import { commit } from "../commit";
import type { Handler } from "../handler";
import { closeRequest, takeOfferBack } from "./requests";

export const answerOffer: Handler<"answerOffer"> = (services, { uid }, { requestId, accept }) =>
  commit(services, async (change) => {
    const [helper, [request]] = await Promise.all([
      loadChatter(change, uid),
      change.read(change.store.requests.doc(requestId)),
    ]);
    const mine = request?.offeredTo === uid;
    if (mine && request.state === "matched") return;
    if (!mine || request.state !== "offered" || change.now >= (request.offerExpiresAt ?? 0)) {
      if (accept) throw new Refusal("offer_gone");
      return;
    }
    if (!accept) return takeOfferBack(change, request, "declined");

    const seeker = await findStudent(change, request.seekerId);
    if (!seeker) throw new Refusal("offer_gone");
    await closeRequest(change, request, "matched");
    startChat(change, request, { seeker, helper });
  });
