import type { Side } from "@porchlight/domain/activity";

/** What the practice peer says on each side of a chat: a greeting, then one line for each message. */
export const practiceLines: Record<Side, { greeting: string; replies: string[] }> = {
  helper: {
    greeting: "Hi, I’m the practice peer: a script, not a person. What’s on your mind?",
    replies: [
      "That sounds like a lot to carry. How long has it been this way?",
      "Thanks for telling me. What has been the hardest part?",
      "That makes sense. Does anyone else know how you’ve been feeling?",
      "What’s one small thing that could make tonight easier?",
      "I’m still here. You can add time or end the chat from the menu.",
    ],
  },
  seeker: {
    greeting: "Hi, I’m the practice peer: a script, not a person. It’s been a rough couple of weeks.",
    replies: [
      "Mostly it feels like everyone else has worked out how to do this, and I haven’t.",
      "Evenings are the worst. I get back to my room and it all catches up with me.",
      "I haven’t really told anyone. I don’t want them to worry.",
      "Maybe I’ll call my sister tomorrow. It helps to say it out loud.",
      "Thank you for listening. You can end the chat from the menu whenever you like.",
    ],
  },
};
