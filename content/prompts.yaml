- id: general-ask-1
  topicId: null
  kind: facilitator
  text: What’s on your mind right now?
- id: general-ask-2
  topicId: null
  kind: facilitator
  text: Would it help more to vent, or to think it through together?
- id: general-ask-3
  topicId: null
  kind: facilitator
  text: What has been the hardest part?
- id: general-ask-4
  topicId: null
  kind: facilitator
  text: How long have you been carrying this?
- id: general-ask-5
  topicId: null
  kind: facilitator
  text: Who else knows how you’ve been feeling?
- id: general-ask-6
  topicId: null
  kind: facilitator
  text: What’s one small thing you could do for yourself after this chat?
- id: general-reply-1
  topicId: null
  kind: suggested_reply
  text: I’m glad you reached out.
- id: general-reply-2
  topicId: null
  kind: suggested_reply
  text: Take your time. I’m here.
- id: general-reply-3
  topicId: null
  kind: suggested_reply
  text: That sounds really hard.
- id: general-reply-4
  topicId: null
  kind: suggested_reply
  text: Can you tell me more?
- id: general-reply-5
  topicId: null
  kind: suggested_reply
  text: Did I get that right?
- id: general-reply-6
  topicId: null
  kind: suggested_reply
  text: Thank you for telling me.

- id: homesick-ask-1
  topicId: homesick
  kind: facilitator
  text: What do you miss most about home?
- id: homesick-ask-2
  topicId: homesick
  kind: facilitator
  text: Is there a time of day when it hits hardest?
- id: homesick-ask-3
  topicId: homesick
  kind: facilitator
  text: How do you feel after you call home?
- id: homesick-ask-4
  topicId: homesick
  kind: facilitator
  text: Is there a small piece of home you could have here?
- id: homesick-reply-1
  topicId: homesick
  kind: suggested_reply
  text: It makes sense to miss it.
- id: homesick-reply-2
  topicId: homesick
  kind: suggested_reply
  text: That’s a lot of change at once.
- id: homesick-reply-3
  topicId: homesick
  kind: suggested_reply
  text: Tell me about home.

- id: academic-stress-ask-1
  topicId: academic-stress
  kind: facilitator
  text: Out of everything that’s due, what weighs the most?
- id: academic-stress-ask-2
  topicId: academic-stress
  kind: facilitator
  text: What are you afraid will happen if it goes badly?
- id: academic-stress-ask-3
  topicId: academic-stress
  kind: facilitator
  text: What happens when you sit down to start?
- id: academic-stress-ask-4
  topicId: academic-stress
  kind: facilitator
  text: What would count as enough for today?
- id: academic-stress-reply-1
  topicId: academic-stress
  kind: suggested_reply
  text: That’s a lot on one plate.
- id: academic-stress-reply-2
  topicId: academic-stress
  kind: suggested_reply
  text: You clearly care about this.
- id: academic-stress-reply-3
  topicId: academic-stress
  kind: suggested_reply
  text: Want to take one piece first?

- id: loneliness-ask-1
  topicId: loneliness
  kind: facilitator
  text: When do you notice it most?
- id: loneliness-ask-2
  topicId: loneliness
  kind: facilitator
  text: What kind of company are you missing?
- id: loneliness-ask-3
  topicId: loneliness
  kind: facilitator
  text: Where on campus do you feel most at ease?
- id: loneliness-ask-4
  topicId: loneliness
  kind: facilitator
  text: Is there anyone you’d like to know a little better?
- id: loneliness-reply-1
  topicId: loneliness
  kind: suggested_reply
  text: That’s hard to say out loud.
- id: loneliness-reply-2
  topicId: loneliness
  kind: suggested_reply
  text: I’m glad we’re talking.
- id: loneliness-reply-3
  topicId: loneliness
  kind: suggested_reply
  text: Being left out really hurts.

- id: relationships-ask-1
  topicId: relationships
  kind: facilitator
  text: What happened, as you see it?
- id: relationships-ask-2
  topicId: relationships
  kind: facilitator
  text: How do you feel when you’re around them?
- id: relationships-ask-3
  topicId: relationships
  kind: facilitator
  text: What do you wish they understood?
- id: relationships-ask-4
  topicId: relationships
  kind: facilitator
  text: What do you need, whatever they decide?
- id: relationships-reply-1
  topicId: relationships
  kind: suggested_reply
  text: That sounds painful.
- id: relationships-reply-2
  topicId: relationships
  kind: suggested_reply
  text: Mixed feelings make sense.
- id: relationships-reply-3
  topicId: relationships
  kind: suggested_reply
  text: They matter a lot to you.

- id: roommates-ask-1
  topicId: roommates
  kind: facilitator
  text: What’s it like walking into your room lately?
- id: roommates-ask-2
  topicId: roommates
  kind: facilitator
  text: If one thing could change, what would it be?
- id: roommates-ask-3
  topicId: roommates
  kind: facilitator
  text: Have the two of you been able to talk about it?
- id: roommates-ask-4
  topicId: roommates
  kind: facilitator
  text: Where do you go when you need some space?
- id: roommates-reply-1
  topicId: roommates
  kind: suggested_reply
  text: Sharing a space is hard.
- id: roommates-reply-2
  topicId: roommates
  kind: suggested_reply
  text: That would wear on me too.
- id: roommates-reply-3
  topicId: roommates
  kind: suggested_reply
  text: Want to try out what to say?

- id: money-ask-1
  topicId: money
  kind: facilitator
  text: Which cost is on your mind the most?
- id: money-ask-2
  topicId: money
  kind: facilitator
  text: How is it changing your days?
- id: money-ask-3
  topicId: money
  kind: facilitator
  text: Is there a date you’re worried about?
- id: money-ask-4
  topicId: money
  kind: facilitator
  text: Have you been able to tell anyone on campus?
- id: money-reply-1
  topicId: money
  kind: suggested_reply
  text: That’s a lot of pressure.
- id: money-reply-2
  topicId: money
  kind: suggested_reply
  text: No judgment here.
- id: money-reply-3
  topicId: money
  kind: suggested_reply
  text: That’s a hard choice to face.

- id: sleep-ask-1
  topicId: sleep
  kind: facilitator
  text: What have your nights been like?
- id: sleep-ask-2
  topicId: sleep
  kind: facilitator
  text: Where does your mind go when the lights are off?
- id: sleep-ask-3
  topicId: sleep
  kind: facilitator
  text: How are you getting through the days?
- id: sleep-ask-4
  topicId: sleep
  kind: facilitator
  text: What was different the last time you slept well?
- id: sleep-reply-1
  topicId: sleep
  kind: suggested_reply
  text: That sounds exhausting.
- id: sleep-reply-2
  topicId: sleep
  kind: suggested_reply
  text: Nights can feel so long.
- id: sleep-reply-3
  topicId: sleep
  kind: suggested_reply
  text: I can keep you company a bit.

- id: family-ask-1
  topicId: family
  kind: facilitator
  text: What’s going on at home, if you’d like to say?
- id: family-ask-2
  topicId: family
  kind: facilitator
  text: What do you feel they expect from you?
- id: family-ask-3
  topicId: family
  kind: facilitator
  text: What would you tell them if you knew they’d listen?
- id: family-ask-4
  topicId: family
  kind: facilitator
  text: Is there someone in your life who gets it?
- id: family-reply-1
  topicId: family
  kind: suggested_reply
  text: You can love them and be upset.
- id: family-reply-2
  topicId: family
  kind: suggested_reply
  text: That’s a lot to carry here.
- id: family-reply-3
  topicId: family
  kind: suggested_reply
  text: It sounds like you feel torn.

- id: identity-ask-1
  topicId: identity
  kind: facilitator
  text: What have you been wondering about lately?
- id: identity-ask-2
  topicId: identity
  kind: facilitator
  text: Where do you feel most like yourself?
- id: identity-ask-3
  topicId: identity
  kind: facilitator
  text: What do you wish people didn’t assume?
- id: identity-ask-4
  topicId: identity
  kind: facilitator
  text: What would feeling supported look like?
- id: identity-reply-1
  topicId: identity
  kind: suggested_reply
  text: Share only what you want to.
- id: identity-reply-2
  topicId: identity
  kind: suggested_reply
  text: It’s okay not to be sure.
- id: identity-reply-3
  topicId: identity
  kind: suggested_reply
  text: Thanks for trusting me with it.

- id: grief-ask-1
  topicId: grief
  kind: facilitator
  text: Would you like to tell me about who or what you lost?
- id: grief-ask-2
  topicId: grief
  kind: facilitator
  text: What has today been like?
- id: grief-ask-3
  topicId: grief
  kind: facilitator
  text: Is there a memory you keep coming back to?
- id: grief-ask-4
  topicId: grief
  kind: facilitator
  text: What do you wish people would say, or stop saying?
- id: grief-reply-1
  topicId: grief
  kind: suggested_reply
  text: I’m so sorry.
- id: grief-reply-2
  topicId: grief
  kind: suggested_reply
  text: There’s no schedule for this.
- id: grief-reply-3
  topicId: grief
  kind: suggested_reply
  text: I’d like to hear about them.

- id: burnout-ask-1
  topicId: burnout
  kind: facilitator
  text: When did you last have a real day off?
- id: burnout-ask-2
  topicId: burnout
  kind: facilitator
  text: What takes the most out of you?
- id: burnout-ask-3
  topicId: burnout
  kind: facilitator
  text: What did you enjoy before it got like this?
- id: burnout-ask-4
  topicId: burnout
  kind: facilitator
  text: If you could put one thing down, what would it be?
- id: burnout-reply-1
  topicId: burnout
  kind: suggested_reply
  text: You’ve been going a long time.
- id: burnout-reply-2
  topicId: burnout
  kind: suggested_reply
  text: No wonder you’re tired.
- id: burnout-reply-3
  topicId: burnout
  kind: suggested_reply
  text: It’s okay to need a break.

- id: future-ask-1
  topicId: future
  kind: facilitator
  text: Which part of what’s next feels most uncertain?
- id: future-ask-2
  topicId: future
  kind: facilitator
  text: What would you try if nobody were watching?
- id: future-ask-3
  topicId: future
  kind: facilitator
  text: Is there anything that has to be decided soon?
- id: future-ask-4
  topicId: future
  kind: facilitator
  text: What would a good ordinary day look like in a year?
- id: future-reply-1
  topicId: future
  kind: suggested_reply
  text: Not knowing is hard.
- id: future-reply-2
  topicId: future
  kind: suggested_reply
  text: You don’t have to decide now.
- id: future-reply-3
  topicId: future
  kind: suggested_reply
  text: What pulls you each way?
