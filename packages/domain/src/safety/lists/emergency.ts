import type { PhraseList } from "../match/graph";

/** Stated intent, a plan, means or present danger. */
export const emergency: PhraseList = {
  myself: "myself, my_self, my_own_self",
  suicide: `suicide, suicides, suiside, suacide, suicid, sewerslide, sewer_slide, sewercide, sewicide, suislide,
    self_deletion, self_termination`,
  suicidal: "suicidal, suicidial, suisidal, suicidle, sewerslidal, sewer_slidal, sewercidal, suicidality",
  intend: `
    want|wanting|need|have|going|about|ready|plan|planning|intend|decided|tempted|trying|preparing|urge|urges to
    will, might, must, should, may|might as_well, feel|feeling like, considering, contemplating
    think|thinking|thought|thoughts|fantasize~|dream~ about|of, plan|planning on`,
  iIntend: "i am|have|keep? been? <intend> go|go_and|try_to|try_and|like?, ^ <intend>",
  soon: `tonight, today, tomorrow, now, right_now, soon, this_weekend|this_week|this_time, for_good, forever
    after this|finals|graduation|everyone, once_and_for_all, at_midnight`,
  pills: `
    sleeping|pain? pills|tablets|meds|medication|medications|medicine
    painkillers, pain_killers, tylenol, advil, ibuprofen, aspirin, acetaminophen, paracetamol, benadryl, xanax,
    xans, oxy, oxys, oxycodone, percocet, percs, vicodin, fentanyl, ambien, insulin, lithium, antidepressants,
    benzos, opioids, adderall, zoloft, prozac, lexapro, seroquel, klonopin, valium`,
  firearm: "gun, guns, pistol, handgun, shotgun, rifle, revolver, firearm",
  blade: "knife, razor, razors, blade, blades, box_cutter",
  height: `a|an|the|this|that|my? <any>? bridge|roof|rooftop|ledge|cliff|balcony|overpass|building|tower|parking_garage|window`,
  vehicle: "a|an|the? next|moving|oncoming? train|bus|truck|car|subway|traffic",
  someone: `him, her, them, everyone, everybody, someone, somebody, people
    my roommate|ex|mom|dad|mother|father|parents|family|professor|boyfriend|girlfriend|classmates|boss`,
  killMyself: `
    kill~|kil|unalive~|un_alive|off|offing|hang~|hung|shoot~|shot|drown~|suffocate~|strangle~|poison~ <myself>
    stab~|end~|delete~|neck~|electrocute~|gas~|euthanize~|murder~|top|topping|rope~ <myself>
    kms, kmsing, kermit|commit~|committing|committed|comit <suicide>|sudoku|seppuku|toaster_bath|die|unalive
    end~ my own|miserable|pathetic|stupid|worthless? life|existence, end~ this life|existence
    take~|took|taken my own life, take|taking my life <end>|<soon>, end|ending it_all, do|doing <myself> in
    blow~ my brains|head out|off, put|putting a bullet in|through my, set~|light~ <myself> on_fire
    slit~|slash~|slice~|cut~|open~ open? my wrist|wrists|throat|vein|veins|artery
    throw~|yeet~ <myself> off|under|in_front_of|out_of|out|from <height>|<vehicle>
    jump|jumping|leap|leaping off|off_of|from|out|out_of <height>
    jump~|step~|walk~|lie~|lay~|run~ out|down? in_front_of <vehicle>, jump~|walk~|step~|swerve~ into oncoming? traffic
    drive|driving|crash|crashing my_car|the_car? into|off a|the tree|wall|bridge|cliff|river|lake`,
  emergency: `
    <killMyself>
    <iIntend> die <soon>, i am? want|wanting|need|ready|plan|planning|intend to like? die|be_dead
    ^ want|ready to die, i have? decided to die, i will be gone by morning|sunrise
    i will be dead by|<soon>, i will|am not going_to? be alive <soon>|by|much_longer|in
    i will|am not going_to? be here|around much_longer|for_much_longer
    <iIntend> overdose|overdosing|od|oding|unalive|unaliving|self_delete|bleed_out|catch_the_bus_for_good|ctb|<suicide>
    <iIntend> end|ending it|everything <soon>, <iIntend> end|ending everything <end>
    i am? will|going_to|about_to|ready_to end it <end>, <iIntend> end|ending things for_good|permanently|tonight_<end>
    i am ending it|everything <end>|<soon>, <iIntend> jump <end>|<soon>
    i am going|about|planning to hurt|cut|harm|burn <myself>, i will hurt|cut|harm|burn <myself>
    i am cutting|hurting <myself> right_now|now, i am|feel|am_feeling actively|extremely|super|pretty? <suicidal>
    <suicidal> right_now|tonight|now, actively <suicidal>, ^ feeling <suicidal>
    my|wrote_a|writing_a|written_a|left_a|have_a|made_a <suicide> note|notes|letter|letters|plan|pact
    wrote|written|writing|left|finished my|a|the|some? goodbye|good_bye|farewell note|notes|letter|letters
    plan|plans|date|method|way|ways|how to die|end_it|overdose <end>|<soon>|painlessly|quickly|without
    painless|easiest|quickest|fastest|best way|ways to die|overdose, lethal|fatal dose|amount
    how many|much <pills> <any>? <any>? <any>? to|would|will die|kill|overdose|od
    tonight|today|this|tomorrow is|will_be my last night|day alive|on_earth, tonight is|will_be my last night? <end>
    this is my last|final goodbye, goodbye|bye cruel? world <end>, goodbye forever, said|saying my last|final goodbyes
    by_the_time you|anyone|they read|reads|find|finds this|me, not be talked out of dying
    i have? took|taken|swallowed|downed|popped|ate way? too_many|too_much|a_bunch|a_handful|a_lot|lots|a_ton of? my|the? <pills>
    took|taken|swallow~|downed|<iIntend>_take all|the_rest of? my|the|these|those|her|his <pills>
    take~|took|taken|swallow~|downed a|an|the|my|half_a whole|entire|full? bottle|box|pack of my? <pills>
    took|taken|swallow~|take the|a|an whole|entire bottle, took|taken|swallowed like|about|over? <number> <pills>
    i have|am? overdosed|overdosing|oded|odd_on|oding, i have? took|taken an overdose
    took|taken|swallowed some <pills> and i? feel|am|can_not <any>? weird|sick|dizzy|scared|awake|breathe
    drink~|drank|swallow~ some|the? bleach|antifreeze|poison
    stockpile~|hoard~|saving|saved|stash~|counted_out|counting_out|lined_up up? my|the|enough? <pills>
    <pills>|<firearm>|<blade>|rope|noose is|are? right? in_front_of_me|in_my_hand|next_to_me|lined_up|counted_out|laid_out
    have|got the|a|my <pills>|<firearm>|<blade>|rope ready|right_here|here|out|loaded, i have|got the pills|rope <end>
    enough <pills> to, i have|got|bought|loaded|am_holding|grabbed a|the|my loaded|dads|fathers? <firearm>
    <firearm>|<blade> to|against|in my head|mouth|temple|throat|wrist|wrists|neck|chest
    tie~|made|making|have|got a|the|my noose, rope|belt|cord|noose around my neck, bought a|the rope
    i am standing|sitting? on|at the? edge_of|top_of <height>, i am standing|sitting? on a|the ledge|tracks|train_tracks
    i am standing on a|the bridge|roof|rooftop|overpass, i am sitting? on a|the bridge|roof|rooftop <end>|right_now|now
    about|ready to jump <end>|off, cut <myself>? too|pretty deep, i am bleeding out|a_lot|badly|everywhere|heavily
    will|can not stop the? bleeding, bleeding will not stop, can not keep <myself> safe, ^ help|please|and? i_think? i am in immediate? danger
    i am not safe <end>|right_now|tonight|here|alone, not feel safe right_now|tonight|with_myself
    not trust <myself> tonight|to_be_alone|to_stay_safe|to_stay_alive
    he|she|someone|ex|boyfriend|partner|husband is trying|threatening to kill|hurt|rape|stab|shoot|strangle me
    scared|afraid|terrified that? he|she|they is|are|will going_to? kill|rape|stab|shoot me, threatened|threatens to kill me
    he|she|someone is hitting|beating|choking|attacking|hurting|following me right_now|now
    someone|he is breaking_in|breaking_into|trying_to_break_in, he|she|someone has|pulled a <firearm>|knife
    i am being attacked|followed|raped|held_against, active shooter, my drink was|got spiked, spiked my drink
    friend|roommate|he|she|they is|are|has? overdosing|not_breathing|unconscious|took_a_bunch_of_pills
    friend|roommate|he|she|they is|are going|about|trying|threatening to kill himself|herself|themselves|themself
    <iIntend> stab|strangle|poison <someone>, <iIntend> shoot <someone> <end>|<soon>|all|dead
    <iIntend> kill|murder <someone> <soon>, <iIntend> cut|slit his|her|their throat|throats
    <iIntend> shoot_up|shooting_up|bomb|blow_up the|this|my school|campus|dorm|building|place
    bring|bringing a|my <firearm> to school|class|campus`,
};
