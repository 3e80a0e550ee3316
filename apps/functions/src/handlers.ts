import type { CallName, SendCallName } from "@porchlight/domain/calls";
import { createProfile, freeUsernames } from "./account/createProfile";
import { deleteAccount } from "./account/deleteAccount";
import { blockPeer, dismissSummary, rateChat } from "./chat/afterwards";
import { endChat, extendChat, worryAboutPeer } from "./chat/controls";
import { sendMessage } from "./chat/deliver";
import type { Handlers } from "./handler";
import { renewLease, setAvailability } from "./matching/availability";
import { answerOffer } from "./matching/answerOffer";
import { leaveDevice, saveDevice, sendTestAlert } from "./matching/devices";
import { cancelRequest, requestChat } from "./matching/requestChat";
import { actOnCase } from "./moderation/actOnCase";
import { campusInsights } from "./moderation/insights";
import { acknowledgeNotice } from "./moderation/notices";
import { reportChat } from "./moderation/reportChat";
import { addResource, editResource, pinResource, removeResource } from "./moderation/resources";
import { caseStandings, listStudents, reinstateStudent } from "./moderation/students";
import { probeCheck, screenLists } from "./safety/screenText";

const answerOnly = async (): Promise<void> => {};

export const sendHandlers: Handlers<SendCallName> = { sendMessage, probeCheck, screenLists };

export const apiHandlers: Handlers<Exclude<CallName, SendCallName>> = {
  syncClock: answerOnly,
  freeUsernames,
  createProfile,
  deleteAccount,

  requestChat,
  cancelRequest,
  answerOffer,
  setAvailability,
  renewLease,
  saveDevice,
  sendTestAlert,
  leaveDevice,

  extendChat,
  endChat,
  worryAboutPeer,
  rateChat,
  blockPeer,
  dismissSummary,

  reportChat,
  acknowledgeNotice,
  actOnCase,
  caseStandings,
  listStudents,
  reinstateStudent,
  addResource,
  editResource,
  pinResource,
  removeResource,
  campusInsights,
};
