type Situation = { online: boolean; lit: boolean; waiting: boolean; chatting: boolean; unsent: boolean };

/** What signing out will do right now. Offline, the server cannot be told. */
export function signOutWords({ online, lit, waiting, chatting, unsent }: Situation): string {
  return [
    unsent && "A report or choice from your last chat hasn’t gone out yet, and would be lost.",
    lit &&
      (online ? "Your light will go off." : "You’re offline, so your light will take a while to go off."),
    waiting && (online ? "Your request will be canceled." : "Your request will stay open until it runs out."),
    chatting && "Your chat will stay open until it ends, so you may want to say goodbye first.",
    "Your profile will be here when you sign in again.",
  ]
    .filter(Boolean)
    .join(" ");
}
