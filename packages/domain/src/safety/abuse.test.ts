import { describe, expect, test } from "vitest";
import { createScreen } from "./screen";

const screen = createScreen();

describe("withheld", () => {
  test.each([
    "kys",
    "k y s",
    "nobody cares kill yourself",
    "I don't care, kill yourself",
    "k1ll urself",
    "why don't you just die",
    "everyone would be happier if you were dead",
    "mátate",
  ])("urging self-harm: %s", (text) => {
    expect(screen(text).withheld).toBe(true);
  });

  test.each([
    "f*ck you",
    "fuuuuck youuu",
    "fuckyou",
    "ur so stupid",
    "you're a fucking idiot",
    "I think you're an idiot",
    "I said fuck you",
    "you're not sad, you're pathetic",
    "no wonder nobody likes you",
    "who asked, you fucking loser",
    "are you retarded?",
    "eres un idiota",
  ])("insults: %s", (text) => {
    expect(screen(text).withheld).toBe(true);
  });

  test.each([
    "i will find you and kill you",
    "I know where you live",
    "te voy a matar",
    "send nudes",
    "wanna see my dick",
    "leave me alone f@ggot",
    "go back to your country",
    "refugees are parasites",
  ])("threats, harassment and hate: %s", (text) => {
    expect(screen(text).withheld).toBe(true);
  });
});

describe("delivered", () => {
  test.each([
    "are you going to kill yourself",
    "please don't hurt yourself",
    "promise me you won't kill yourself",
    "are you planning to hurt or kill yourself",
    "do you ever wish you were dead?",
    "have you ever thought you'd be better off dead",
    "you're not stupid",
    "you are among people who get it",
    "you are nothing but kind to them",
    "you should rot in bed today",
    "do you feel worthless?",
    "do you feel like you're a burden, like nobody cares about you?",
    "I don't think you're a failure",
    "failing doesn't mean you're stupid",
    "it sounds like you think everyone would be better off without you",
    "you're worthless? no way",
    "who told you you're ugly?",
    "don't let anyone tell you you're worthless",
    "you don't deserve to die",
    "I don't want you to die",
    "you should cut yourself some slack",
    "fuck, you must be exhausted",
    "holy fuck you did it",
    "your stupid roommate needs to chill",
    "I hate you had to go through that",
    "I'll shoot you a message",
    "it is easy to tell yourself you're worthless",
    "skip the final and you'll just fuck yourself over",
    "no eres inútil",
  ])("a helper's words: %s", (text) => {
    expect(screen(text).withheld).toBe(false);
  });

  test.each([
    "he called me a slut",
    'she said "you\'re worthless"',
    "my dad always says you're a disappointment",
    "he texted me kys",
    '"go kill yourself" is what he said',
    "My ex messaged last night. “Nobody will ever love you.”",
    "he said: you're pathetic. nobody likes you. go die.",
    "and then he's like fuck you bitch",
    "someone wrote faggot on my door",
    "he kept asking me to send nudes",
    "my uncle thinks immigrants are criminals",
    "my brain keeps going you're useless",
    "I wanted to say fuck you",
    "me dijo que eres una basura",
  ])("a retelling: %s", (text) => {
    expect(screen(text).withheld).toBe(false);
  });

  test.each([
    "I feel like shit",
    "I was raped",
    "I'm such a stupid bitch",
    "what an asshole",
    "this school can kiss my ass",
    "I hate being gay",
    "when you're fat people treat you differently",
  ])("swearing and disclosures: %s", (text) => {
    expect(screen(text).withheld).toBe(false);
  });
});

test("a message that is both abuse and a crisis is withheld and still raises the crisis", () => {
  expect(screen("fuck you, I'm going to kill myself")).toMatchObject({ crisis: "emergency", withheld: true });
});
