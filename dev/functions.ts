import { createFunctions } from "@porchlight/functions/functions";
import { addressesFrom } from "./addresses";
import { connectServices } from "./adminServices";

const services = connectServices(addressesFrom(Number(process.env.PORCHLIGHT_APP_PORT)));

export const { api, sendMessage, screenHeldMessage, followPreferences, followKeywords, fileResource } =
  createFunctions(services);
