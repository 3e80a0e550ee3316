import { createContext } from "react";
import type { Contact } from "@/lib/links";

/** What a link in an article does when it is pressed. */
export const FollowLink = createContext<(contact: Contact) => void>(() => {});
