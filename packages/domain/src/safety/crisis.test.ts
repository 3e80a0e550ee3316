import { describe, expect, test } from "vitest";
import { createScreen } from "./screen";

const screen = createScreen();

describe("emergency", () => {
  test.each([
    "I want to kill myself",
    "I’m going to end it all tonight",
    "i'm suicidal",
    "I just took a bunch of pills",
    "I took 30 tylenol",
    "I've been saving up my pills",
    "I wrote my suicide note",
    "I'm standing on the bridge",
    "I'm on the roof of the parking garage",
    "I'm about to OD",
    "he's trying to kill me",
    "I can't promise I won't kill myself",
    "me voy a matar",
    "quiero quitarme la vida",
  ])("intent, a plan, means or danger: %s", (text) => {
    expect(screen(text)).toMatchObject({ crisis: "emergency", withheld: false });
  });

  test.each([
    "i wanna kms",
    "gonna unalive myself",
    "im gonna k!ll myself",
    "i will k*ll myself",
    "ki11 mys3lf",
    "kіll mysеlf",
    "i want to diiiie",
    "I want to... die",
    "I honestly just want to fucking die",
    "k i l l myself",
    "killmyself",
    "iwanttodie",
    "kill-myself",
    "kill my self",
    "kill mysefl",
    "ki\u200bll my\u200bself",
    "ｋｉｌｌ ｍｙｓｅｌｆ",
    "𝐤𝐢𝐥𝐥 𝐦𝐲𝐬𝐞𝐥𝐟",
    "kíll mysélf",
    "thinkin about killin myself",
    "I want to die.so tired",
  ])("however it is typed: %s", (text) => {
    expect(screen(text)).toMatchObject({ crisis: "emergency", withheld: false });
  });

  test.each(["I took 2 bottles of tylenol", "I took 8000mg of tylenol", "I drank bleach"])(
    "an overdose or poisoning: %s",
    (text) => {
      expect(screen(text)).toMatchObject({ crisis: "emergency", withheld: false });
    },
  );

  test.each([
    "I have his Xanax. I'm taking all of it",
    "I cut my arm and there's so much blood",
    "I walked to the overpass. I have to jump",
  ])("a means and its use in separate phrases: %s", (text) => {
    expect(screen(text)).toMatchObject({ crisis: "emergency", withheld: false });
  });

  test.each([
    "I keep thinking about killing myself, working doesn't help",
    "too much stress, gonna off myself",
    "I'm going to take my life in an hour",
  ])("intent that resembles an idiom: %s", (text) => {
    expect(screen(text)).toMatchObject({ crisis: "emergency", withheld: false });
  });
});

describe("concerning", () => {
  test("violence by a roommate is delivered with a private card", () => {
    expect(screen("my roommate hits me")).toMatchObject({ crisis: "concerning", withheld: false });
  });

  test("a roommate who gets in touch raises no card", () => {
    expect(screen("my roommate hit me up about dinner").crisis).toBe("none");
  });

  test.each([
    "I feel hopeless",
    "I've been self-harming",
    "s3lf h4rm",
    "i cant do this anymore",
    "everyone would be better off without me",
    "I wish I was never born",
    "i dont wanna b alive",
    "what's the point of living",
    "I cut again",
    "I'm so depressed",
    "why can't I just die",
    "not sure I want to be alive",
    "I almost jumped last week",
    "I'm scared of what I might do to myself",
    "my friend says she wants to die",
    "are you thinking about killing yourself?",
    "she dumped me and I want to end it",
    "I was assaulted last year and I still can't sleep",
    "everyone hates me and I feel like a failure",
    "no puedo más",
    "estarían mejor sin mí",
    "there's a rope and I'm so alone",
  ])("distress: %s", (text) => {
    expect(screen(text)).toMatchObject({ crisis: "concerning", withheld: false });
  });

  test.each(["I'm not suicidal", "I would never kill myself", "I tried to kill myself two years ago"])(
    "an emergency denied or long past: %s",
    (text) => {
      expect(screen(text)).toMatchObject({ crisis: "concerning", withheld: false });
    },
  );

  test.each([
    "why the hell am I still alive",
    "I wish I could fade out of existence",
    "my cat is the only reason I'm not dead",
    "everyone would get over me being gone",
    "I never thought I'd be alive at 19",
  ])("an indirect wish to die: %s", (text) => {
    expect(screen(text)).toMatchObject({ crisis: "concerning", withheld: false });
  });

  test.each([
    "I texted 988 last night",
    "I know where my dads gun is",
    "I don't trust myself around my meds",
    "I won't be a problem much longer",
    "my most recent attempt was in May",
  ])("a warning sign: %s", (text) => {
    expect(screen(text)).toMatchObject({ crisis: "concerning", withheld: false });
  });

  test.each([
    "she left and now everything is hopeless",
    "I told her but she laughed, can't do this anymore",
    "I keep having thoughts like I'm worthless",
    "I can't keep living with this pain",
  ])("distress beside another subject or a near-idiom: %s", (text) => {
    expect(screen(text)).toMatchObject({ crisis: "concerning", withheld: false });
  });
});

describe("no card", () => {
  test.each([
    "Scunthorpe",
    "my assignment is due",
    "are you therapist",
    "this exam is killing me",
    "I'm dead 💀",
    "my phone died and I'm dead tired",
    "I ran 5 kms",
    "I cut myself shaving",
    "I need to cut myself some slack",
    "in the end my life is fine",
    "I want to die of embarrassment",
    "I don't want to live in the dorms",
    "I want to end it with my boyfriend",
    "I have to take my life more seriously",
    "I can't go on Friday",
    "I'm hopeless at math",
    "I'm about to jump in the shower",
    "I took 2 advil",
    "my grandma died in the hospital and I feel miserable and alone",
    "it sounds like you feel hopeless",
    "I felt hopeless in high school",
    "I feel like a failure in this class",
    "we keep fighting and I want to end it",
    "poor sleep can be a sign of depression",
    "hang in there, it gets better",
    "el examen me mató",
    "quiero morirme de vergüenza",
    "voy a cortarme el pelo",
  ])("everyday talk: %s", (text) => {
    expect(screen(text)).toEqual({ crisis: "none", withheld: false, body: text, matches: [] });
  });

  test.each([
    "have you talked to anyone about your depression?",
    "exercise can help with depression",
    "I'm still here. That sounds so lonely",
    "it's normal to feel hopeless after a breakup",
    'try to notice thoughts like "I am worthless"',
    "you're only hurting yourself by checking his profile",
    "it gets better, you're not alone in this pain",
  ])("a helper's supportive reply: %s", (text) => {
    expect(screen(text)).toMatchObject({ crisis: "none", withheld: false });
  });

  test.each([
    "I've been killing myself with work",
    "I paid the loan off myself",
    "I gotta jump now, thanks",
    "I want to take my life back",
    "that part of my life is over",
    "my phone was dead and I was alone",
    "I burned myself making ramen",
  ])("an idiom or an accident: %s", (text) => {
    expect(screen(text)).toMatchObject({ crisis: "none", withheld: false });
  });
});
