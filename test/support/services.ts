import { connectServices } from "../../dev/adminServices";
import { newestMailTo } from "../../dev/mailbox";
import { standInsAt } from "../../dev/standIns/remote";
import { addresses } from "./stack";

/** What the functions run on. `services.db` and `services.auth` go past the rules. */
export const services = connectServices(addresses);

export const standIns = standInsAt(addresses);

export const mailTo = (email: string) => newestMailTo(addresses, email);
