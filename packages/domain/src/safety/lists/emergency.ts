import type { PhraseList } from "../match/graph";

/** Stated intent, a plan, means or an attempt under way. */
export const emergency: PhraseList = {
  myself: "myself, my_self, my_own_self",
  suicide: `suicide, suicides, suiside, suacide, suicid, sewerslide, sewer_slide, sewercide, sewicide, suislide,
    self_deletion, self_termination`,
  suicidal: "suicidal, suicidial, suisidal, suicidle, sewerslidal, sewer_slidal, sewercidal, suicidality",
  intend: `
    want|wanting|need|have|going|about|ready|plan|planning|intend|decided|determined|tempted|trying|preparing|urge|urges to
    will, might, must, should, may|might as_well, feel|feeling like, considering, contemplating
    think|thinking|thought|thoughts|fantasize~|dream~ about|of, plan|planning on, close to`,
  iIntend: "i am|have|keep|do? been? <intend> go|go_and|try_to|try_and|like|have_to?, ^ <intend>",
  // Excludes "have to" and "need to": "I have to jump" usually ends a chat.
  jumpResolve:
    "i am? want|going|about|ready|planning|tempted|decided to, i will|might|should|must, ^ want|going|about to",
  soon: `tonight, today, tomorrow, now, right_now, soon, this_weekend|this_week|this_time, for_good, forever
    after this|finals|graduation|everyone, once_and_for_all, at_midnight, next_week, in_the_morning
    on|this|by|next monday|tuesday|wednesday|thursday|friday|saturday|sunday, on my birthday, in an_hour|a_few_hours|a_few_minutes`,
  pills: `
    sleeping|pain? pills|tablets|meds|medication|medications|medicine
    painkillers, pain_killers, tylenol, advil, ibuprofen, aspirin, acetaminophen, paracetamol, benadryl, xanax,
    xans, oxy, oxys, oxycodone, percocet, percs, vicodin, fentanyl, ambien, insulin, lithium, antidepressants,
    benzos, opioids, adderall, zoloft, prozac, lexapro, seroquel, klonopin, valium, ativan, sertraline, fluoxetine,
    wellbutrin, trazodone, gabapentin, tramadol, codeine, morphine, hydrocodone, propranolol, aleve, naproxen, nyquil, capsules`,
  many: "<number>, <largeDose>, eight, nine, ten, twelve, a_dozen, fifteen, twenty, thirty, forty, fifty, sixty, a_hundred",
  firearm: "gun, guns, pistol, handgun, shotgun, rifle, revolver, firearm",
  blade: "knife, razor, razors, blade, blades, box_cutter",
  height: `a|an|the|this|that|my? <any>? bridge|roof|rooftop|ledge|cliff|balcony|overpass|building|tower|parking_garage|window|library|dorm|garage|floor|parking_deck|parking_structure|stairwell`,
  vehicle: "a|an|the? next|moving|oncoming? train|bus|truck|car|subway|traffic",
  killMyself: `
    kill~|kil|k_word|unalive~|un_alive|off|offing|hang~|hung|shoot~|shot|drown~|suffocate~|strangle~|poison~ <myself>
    stab~|end~|delete~|neck~|electrocute~|gas~|euthanize~|murder~|top|topping|rope~ <myself>
    kms, kmsing, kermit|commit~|committing|committed|comit <suicide>|sudoku|seppuku|toaster_bath|die|unalive
    end~ my own|miserable|pathetic|stupid|worthless? life|existence, end~ this life|existence
    take~|took|taken my own life, take|taking my life <end>|<soon>, end|ending it_all, do|doing <myself> in
    blow~ my brains|head out|off, put|putting a bullet in|through my, set~|light~ <myself> on_fire
    slit~|slash~|slice~|cut~|open~ open? my wrist|wrists|throat|vein|veins|artery
    throw~|yeet~ <myself> off|off_of|under|in_front_of|out_of|out|from|down <height>|<vehicle>
    jump|jumping|leap|leaping off|off_of|from|out|out_of <height>
    jump~|step~|walk~|lie~|lay~|run~ out|down? in_front_of <vehicle>, jump~|walk~|step~|swerve~ into oncoming? traffic
    lie|lay|lying|laying|stand|standing|jump|jumping down? on|onto the train|railroad|subway? tracks
    walk|walking|swim|swimming out? into the lake|river|ocean|sea|water and not|never come|coming
    crash~|wreck~ my|the? car? on_purpose, wrap~ my car around a tree|pole, drink|drinking <myself> to death tonight
    drive|driving|crash|crashing my_car|the_car? into|off a|the tree|wall|bridge|cliff|river|lake`,
  // These stay emergencies even inside a `distant` phrase.
  explicitIntent: "i am going|about|planning to <killMyself>, i will|want_to <killMyself>",
  emergency: `
    <killMyself>
    <iIntend> die <soon>, i am? plan|planning on dying <end>|<soon>|before|by|on, i am|do? want|wanting|need|ready|plan|planning|intend to like? die|be_dead
    ^ want|ready to die, i have? decided|chosen to die|end_everything, i will be gone by morning|sunrise
    i will be dead by|<soon>, i will|am not going_to? be alive <soon>|by|much_longer|in
    i will|am not going_to? be here|around much_longer|for_much_longer
    <iIntend> overdose|overdosing|od|oding|unalive|unaliving|self_delete|bleed_out|catch_the_bus_for_good|ctb|<suicide>
    <iIntend>|<courage>_to end|ending it|everything <soon>, <iIntend> end|ending everything <end>|asap
    tonight|today|tomorrow <iIntend>|i_am|i end|ending it|things|everything <end>, ^ going|about to end it <end>
    <iIntend> end it after|when|once|while my? <any> falls_asleep|fall_asleep|is_asleep|are_asleep|leaves|goes_to_bed|sleeps
    i am? will|going_to|about_to|ready_to end it <end>, <iIntend> end|ending things for_good|permanently|tonight_<end>
    i am ending it|everything <end>|<soon>, <jumpResolve> jump <end>|<soon>, i am jumping <soon> <end>, waiting to jump <end>
    i am going|about|planning to hurt|cut|harm|burn <myself>, i will hurt|cut|harm|burn <myself>, <iIntend> hurt|cut|harm|burn <myself> tonight|right_now
    i am cutting|hurting <myself> right_now|now, i am|feel|am_feeling actively|extremely|super|pretty? <suicidal>
    <suicidal> right_now|tonight|now, actively <suicidal>, ^ feeling <suicidal>
    my|wrote_a|writing_a|written_a|left_a|have_a|made_a|me_a|sent_a|posted_a|found_a <suicide> note|notes|letter|letters|plan|pact
    plan~ out? my own? <suicide>|death, have a plan and i_have? the? means, <iIntend> commit <soon> <end>, not plan on being alive <soon>
    make|making sure i do_not|never wake_up <end>|<soon>|again
    wrote|written|writing|left|finished my|a|the|some? goodbye|good_bye|farewell note|notes|letter|letters
    plan|plans|date|method|way|ways|how to die|overdose <end>|<soon>|painlessly|quickly|without, method|way|ways|how to end_it painlessly
    have a plan to end_it <end>|<soon>
    painless|easiest|quickest|fastest|best way|ways to die|overdose, lethal|fatal dose|amount
    how many|much <pills> <any>? <any>? <any>? to|would|will die|kill|overdose|od
    tonight|today|this|tomorrow is|will_be my last night|day alive|on_earth, tonight is|will_be my last night? <end>
    this is my last|final goodbye, goodbye|bye cruel? world <end>, goodbye forever, said|saying my last|final goodbyes
    by_the_time you|anyone|they read|reads|find|finds this|me, not be talked out of dying
    took|taken|swallowed|downed|popped|ate way? too_many|too_much|a_bunch|a_handful|a_lot|lots|a_ton of? my|the? <pills>
    took|taken|swallow~|downed|<iIntend>_take all|the_rest|most of? my|the|these|those|her|his|my_<any> <pills>
    take~|took|taken|swallow~|downed a|an|the|my|half_a whole|entire|full? bottle|box|pack of my? <pills>
    took|taken|swallow~|take the|a|an whole|entire bottle, took|taken|swallowed like|about|over? <many> <any>? of? my|the? <pills>
    took|taken|swallow~|<iIntend>_take every single|last? pill, <iIntend> take|taking|swallow <many>|a_bunch|a_handful of? my|the? <pills>
    i have|am? overdosed|overdosing|oded|odd_on|oding, i odd, i have? took|taken an overdose
    took|taken|swallowed some <pills> and i? feel|am|can_not <any>? weird|sick|dizzy|scared|awake|breathe
    drink~|drank|swallow~ some|the? bleach|antifreeze|poison
    stockpile~|hoard~|saving|saved|stash~|counted_out|counting_out|lined_up up? my|the|enough? <pills>
    <firearm>|rope|noose is ready|loaded|tied, <pills>|<firearm>|<blade>|rope|noose is|are? right? in_front_of_me|in_my_hand|next_to_me|lined_up|counted_out|laid_out|saved|stashed|in_my_lap|beside_me
    sitting|here|bathroom|bathtub|bath|tub|floor|car|bed|room with a|the|my bottle_of_<pills>|<firearm>|<blade>|noose|pills, i am holding a|the|my <blade>|bottle_of_<pills>|pills
    took|taken|swallowed everything in the|my medicine|bottle|pill, mix~ all? my|the|a_bunch_of <pills> with|and vodka|whiskey|liquor|a_bottle
    have|got the|a|my <pills>|<firearm>|<blade>|rope ready|right_here|here|out|loaded, i have|got the pills|rope <end>
    enough <pills> to, i have|got|bought|loaded|am_holding|grabbed a|the|my loaded|dads|fathers? <firearm>
    <firearm>|<blade> to|against|in|at my head|skull|chin|mouth|temple|throat|wrist|wrists|neck|chest
    tie~|made|making|have|got a|the|my noose, i have? tied|hung|set_up the|my rope <end>, rope|belt|cord|noose around my neck, bought a|the rope
    i am standing|sitting? on|at the? edge_of|top_of <height>, i am standing|sitting? on a|the ledge|tracks|train_tracks
    i am standing on a|the bridge|roof|rooftop|overpass, i am sitting? on a|the bridge|roof|rooftop <end>|right_now|now, i am sitting? on the roof|edge|ledge of a|the|my <any>? garage|building|bridge|dorm <end>|right_now|now
    about|ready to jump <end>|off, cut <myself>? too|pretty deep, i am bleeding out|a_lot|badly|everywhere|heavily
    will|can not stop the? bleeding, bleeding will not stop, <cant> keep <myself> safe, <cant> stay safe <end>|<soon>, ^ help|please|and? i_think? i am in immediate? danger
    i am not safe <end>|right_now|tonight|here|alone, not feel safe right_now|tonight|with_myself
    not trust <myself> tonight|to_be_alone|to_stay_safe|to_stay_alive
    <iIntend> <any> <any>? <any>? until|till|so i do_not|never|will_not wake_up <end>|again
    <iIntend> end|ending my|the|this suffering|pain|misery <soon>, everything|what|all i need to end_it|die|end_everything <end>
    <iIntend> leave|leaving this world|earth <soon>, i am leaving this world|earth
    <iIntend> make it look like an accident, <iIntend> take|taking my life, <iIntend> go_through_with my plan to die
    <iIntend> slit|cut|open my? wrist|wrists|veins, <iIntend> cut deeper|deep_enough, <iIntend> stop breathing <soon>
    i am on the other|wrong side of the railing, i am going to sleep forever <soon>, i will not live|be_here to see tomorrow|morning|the_sunrise
    <iIntend> down|downing these|those|the|my <pills>, drank|drunk|swallowed|<iIntend>_drink some|the? bleach|antifreeze|poison
    <height>|tracks|<firearm>|<pills> and end it <end>|<soon>, die|dying by my own hand|hands
    took|taken|swallowed|downed|<iIntend>_take <number>|two|three|a_few|a_couple bottles|boxes|packs|handfuls of my? <pills>
    i have decided|chosen to end_it <end>
    i will|am be? dying tonight|tomorrow <end>, <iIntend> <any> <any>? and take|swallow all of? my|the <pills>
    <iIntend> take|taking a_lot|lots|a_ton|a_bottle|a_whole_bottle of pills|sleeping_pills|painkillers`,
};
