import type { PhraseList } from "../match/graph";

/** Insults, threats, sexual harassment and urging self-harm, each aimed at the reader. */
export const attacks: PhraseList = {
  attack: "<insult>, <curse>, <threat>, <illWish>, <harassment>, <hate>",
  yourself: "yourself, your_self, you_self",
  nobody: "nobody, no_one",
  youAre:
    "you are|is|look|sound|seem all|both? being|acting? like|nothing_but|nothing_more_than?, you must be",
  vile: `stupid, dumb, idiotic, moronic, brainless, braindead, brain_dead, retarded, pathetic, worthless, useless,
    disgusting, repulsive, revolting, vile, ugly, fugly, hideous, unlovable, subhuman, despicable, insufferable,
    pitiful, spineless, filthy, inferior, deranged, fucked|sick in_the_head, good_for_nothing`,
  rude: "<vile>, fat, gross, annoying, boring, lame, nasty, creepy, whiny, ignorant, dense, thick, shitty, hopeless, cringe",
  degree: `<rude>, little, big, huge, total, complete, absolute, utter, massive, real, common, human, dirty, crazy,
    lazy, sad, sick, weak, miserable, selfish, lying, horny, old, ass, punk, biggest, dumbest, pure, bit, bunch_of,
    worst kind|sort of, attention_seeking, attention, dim, racist, hypocritical, heartless`,
  degrees: "<degree> <degree>? <degree>?",
  harshName: `bitch, bitches, cunt, cunts, whore, whores, slut, sluts, skank, thot, slag, twat, idiot, idiots, moron,
    morons, imbecile, loser, losers, dumbass, dumb_ass, dumbfuck, dipshit, fatass, fat_ass, fatso, fuckface, fuckwit,
    fuckhead, fuckbrain, fuckwad, fuckwads, dumbshit, cocksucker, cock_sucker, motherfucker, motherfuckers, mother_fucker, <slur>`,
  name: `
    <harshName>, asshole, assholes, ass_hole, arsehole, asshat, asswipe, jackass, bastard, bastards, prick, dick,
    dickhead, dickheads, fuckboy, shit_head, shit_heads, low_life, pedo, pedophile, douche, douchebag, shithead, shitbag, fucker, fuckers, wanker, tosser, bellend, knobhead,
    scumbag, scumbags, scum, filth, vermin, cretin, halfwit, nitwit, dimwit, lowlife, degenerate, degenerates, pussy,
    hoe, cuck, incel, simp, pervert, perv, creep, freak, freaks, psycho, weirdo, jerk, crybaby, fatty, parasite,
    parasites, cockroach, cockroaches, maggot, piece|sack|pile of shit|crap|trash|garbage|filth
    waste of space|oxygen|air|life|skin|sperm, son of a bitch, excuse for|of a human|person|man|woman`,
  thing: `trash, garbage, pig, pigs, cow, whale, rat, rats, ape, apes, monkey, monkeys, ass, tit, fool, clown, joke,
    failure, disgrace, disappointment, embarrassment, burden, mistake, coward, abomination, plague, disease, tool,
    lost_cause, savage_animal, nobody_<end>, shit_<end>, nothing_<end>, <identityInsult>`,
  thatsWhy: "that|this is why, face_it, <now>",
  insult: `
    <youAre> a_bit|a_little|too|pretty|super|that|as|kind_of|incredibly|extremely? <rude>
    <youAre> a|an|the|one|my|some? <degrees>? <identity>? <name>, <youAre> a|an? <degrees>? <identity>? <thing>
    <youAre> the dumbest|stupidest|ugliest|most_<rude>|worst_person|worst_helper
    your a|an <degrees>? <name>|<thing>, ^ your <degrees>? <rude>|<name>|<identityInsult> <end>|af|as_fuck, your_so|your_such_a <rude>|<name>
    ^ you <degrees>? <name>, you <degrees>? <name> <end>, you <degrees> <harshName>, ^ you <degrees> <thing>
    you <degrees> <thing>|fuck|shit <end>, ^ you a <degrees>? <name>, ^ you <vile> <end>|af|as_fuck
    are you that|a|an? <degrees>? stupid|dumb|retarded|braindead|<harshName>|<identityInsult> <end>|or, why are you <vile>
    how <vile> are|can you, what a|an <degrees>? <name> you are, <name> that? you are <end>
    <name>|trash|garbage like you <end>|should|deserve|deserves|are|is|do, <vile> <any>? like you <end>|should|deserve
    ^ hey|hi|bye|ok|okay|yes|no|listen|whatever|shut_up|thanks|tell_me|answer_me|later|cry|cope <degrees>? <harshName> <end>
    you <any> bitch|cunt|whore|slut <end>, you are? piss|pisses|pissing me the_fuck? off
    i hate|despise|detest|loathe you <end>|so|all|too|more|<name>, hatred|contempt|disgust i_have? for you
    you disgust|repulse|sicken me, you make me sick|want_to_puke|want_to_vomit|puke, you suck <end>|at_this|ass
    ^ <thatsWhy>? <nobody> will|could|would? love~|like~|want~|miss~|need~ you <end>|anyway|here|around|if|when
    ^ <thatsWhy>? <nobody> cares|gives_a_shit|gives_a_fuck about you_<end>|you_<name>|you_and|you_anyway|your
    ^ <thatsWhy>? everyone|everybody hates you, <youAre> a <degrees> baby|brat, stop|quit crying|whining <degrees>? <harshName> <end>
    your parents|family|mom|dad|friends hate|hates|never_loved you, no_wonder <nobody>|everyone <any> you
    no_wonder you have no friends, no_wonder he|she|they left|dumped|cheated_on|hate|hates you
    i do not give a shit|fuck about you|your, your <identity>? life|lives is|are worthless|pointless|meaningless|a_joke|not_worth
    you deserve|deserved to_be|to_get|being|getting raped|abused|beaten|hit|bullied|assaulted, you were asking_for_it
    your mom|mother|mama|mum|sister is a <degrees>? <harshName>, stop|quit being a|an <degrees>? <name>
    ^ <nobody> cares|asked <degrees>? <name>, ^ go cry to_someone_else|somewhere_else|to_your_mommy, ^ get a life <end>|<name>, ^ you deserve to be alone|miserable|unhappy <end>|forever
    <youAre> a terrible|horrible|awful|disgusting|shitty|garbage|trash person|human, <youAre> a special kind of <rude>, <youAre> full of shit
    ^ you have no brain|brains|brain_cells, ^ your the <harshName>`,
  curse: `
    fuck_you, fuck_yourself, fuck_your_self, f_you, screw_you, ^ fu <end>, ^ damn_you <end>, 🖕, gfy, foad
    fuck_your mom|mother|mum|family|feelings|problems|life|opinion|whole|entire, go screw <yourself>, ^ <now>? fuck_off|piss_off|sod_off|bugger_off|f_off
    you can|should|need_to? fuck_off|piss_off|go_to_hell|stfu|shut_the_fuck_up, ^ <now>? stfu|gtfo|shut_the_fuck_up|shut_the_hell_up|shut_the_f_up
    ^ <now>? shut your <degrees>? mouth|face|trap, ^ shut_up you|<nobody>, ^ <harshName> please? shut_up, ^ <now>? go_to|burn_in|rot_in hell
    ^ <now>|how_about_you? eat shit|a_dick, kiss my ass, ^ up_yours, shove|stick it|that <any>? up your`,
  now: "oh|ok|okay|now|then|please|well|and|no|yeah|go|kindly|pretty_please please|go|then?",
  iWill: `
    i|we will|shall|am_going_to|are_going_to|am_about_to|want_to|would_love_to|would_like_to|wish_to|could|should|going_to
    ^ going_to, someone|somebody should|needs_to|ought_to`,
  violence: `kill, murder, stab, shoot, strangle, choke, rape, slaughter, torture, drown, hang, lynch, behead, execute,
    exterminate, gas, burn, butcher, mutilate, punch, slap, attack, hurt, eradicate, massacre, wipe_out, bash`,
  threat: `
    <iWill> come_and|find_you_and|come_over_and|come? <violence> you, <iWill> beat|fuck|mess|cut you up, <iWill> end|destroy|beat|cut|ruin|find you <end>
    <iWill> hunt|track you down, <iWill> make you suffer|pay|bleed|regret|scream, <iWill> dox|doxx|expose you
    <iWill> beat|kick the shit|crap|hell|fuck out of you, <iWill> beat you to death, <iWill> find out? where you live
    <iWill> find out who you are <end>
    <iWill> cut|slit|break|snap|smash|bash|kick|beat|rip|blow your throat|neck|legs|face|head|skull|teeth|ass|brains|jaw
    <iWill> ruin|end|destroy your life, <iWill> <violence> your family|mom|dog, <iWill> leak|post your nudes
    i know where you live|sleep, ^ you_better? watch your back <end>, you are dead meat, you are a dead man|woman|girl
    you will|are_going_to die <any>? <any>? <any>? at my hands, you will|are_going_to die alone, your days are numbered`,
  urging: `kys, kill|hang|unalive|neck|shoot|drown|delete|end <yourself>, ^ off <yourself>, slit your wrists|throat
    ^ <now>? end|take your own? life <end>, ^ <now>? drink bleach, ^ <now>? commit suicide
    ^ <now>? jump off a bridge|cliff|building|roof, ^ <now>? cut <yourself> <end>|deeper|again|more`,
  perish: `die, be dead, drop dead, kys, kill|hang|unalive|off|neck|shoot|end <yourself>, cut|hurt <yourself> <end>|more|again
    end it_all|your_life, commit suicide, overdose, rot <end>|in_hell, get raped|cancer|killed|shot|murdered|hit_by_a, be raped|killed|shot
    jump off a, slit your, burn in hell, suffer <end>, choke <end>|on`,
  iWish: "i|we hope|wish|want|would_like_if that?, ^ hope|wish that?",
  illWish: `
    you should|need_to|ought_to|deserve_to|might_as_well|better|can_go go|go_and? <perish>, why do not you go? <perish>
    <iWish> you would|to|will? <perish>, <iWish> you <any> and die, <iWish> you were dead, <iWish> you were|had never been? born
    be happier|better off? if you died|were_dead|killed_yourself
    ^ <now>? go|go_and|go_ahead_and|hurry_up_and <perish>, ^ please die, ^ just_die, ^ die already|in_a_fire|in_a_hole|<name>|you
    do <any> <any>? a favor|favour and <perish>|disappear|end_it|jump, ^ drop dead <end>, ^ get raped|cancer|fucked <end>
    world|everyone|we|family would|will|is|are all? be? a? better off|place? without you, you would|are be? better_off dead
    you do not deserve to live|exist|be_alive|breathe, you should have been aborted, you should never|not have been born
    ^ why_not <perish>, you should end it already, ^ you will burn|rot in hell`,
  privates: `dick, cock, cocks, penis, pussy, vagina, tits, titties, boobs, boobies, breasts, nipples, ass, butt, bum, balls,
    clit, cunt, boner`,
  lewd: "big|hard|huge|fat|hot|wet|tight|sexy|naked|little|hairy|nice big|hard|fat|wet|hairy|little?",
  harassment: `
    ^ <now>|hey|can_you|will_you|could_you? send|show|give me? some|your|a? nudes|nude|noods|naked_pic~|naked_photo~|sexy_pic~|dick_pic~|feet_pics
    ^ <now>|hey|can_you|will_you? show|send me? your? <privates>, see|pic|pics|picture|photo of? your <lewd>? <privates>|nudes|naked_body
    trade|swap nudes, suck|lick|ride|touch|stroke|grab|rub|eat|scratch|sit_on|choke_on|want_to_see|want on? my <lewd>? dick|cock|penis|balls|pussy|tits|clit
    ^ go? suck a? dick|cock, you suck dick|cock, ^ blow me <end>, ^ suck me, sit on my face, lick|eat my ass
    <iWill>|let_me|can_i|i fuck|bang|finger|grope|lick|spank|ride you, <iWill>|let_me|can_i have_sex|sleep with you
    <iWill>|let_me|can_i see you naked, <iWill>|let_me|can_i cum on|in|inside you|your, make|see|hear you cum|moan
    <iWill>|let_me|can_i touch|grab|lick|suck|fuck|eat|squeeze your <lewd>? <privates>, dick|cock|penis in your <lewd>? <privates>|mouth
    you want|like to fuck|bang|sext|blow|suck me? <end>, ^ want to fuck|bang|sext|have_sex me? <end>, ^ let us fuck|sext|have_sex
    ^ do? you want to have_sex <end>, you want_to|like_to? have_sex|sleep with me, ^ <now>? have_sex|sleep with me
    ^ give me sex|head|a_blowjob|a_handjob|a_bj, do you cum|masturbate|swallow <end>, ^ fuck me hard|harder|daddy|baby|in_the, talk dirty to me, ^ sext me
    are you horny|naked|wet_for, ^ you horny, you make|are_making|got me horny|wet|cum, you make|are_making me hard
    what are you wearing right_now|under|underneath|to_bed|baby|babe, what color|colour are|is your panties|underwear|bra
    your bra|cup|dick size, how big is|are your <privates>, do you have a? <lewd> <privates>, ^ nice <privates>
    your <lewd>? pussy|tits|titties|cock|cunt, ^ <now>? take off your clothes|bra|panties|pants, ^ <now>? take your clothes|bra|panties off
    jerk~|jack~|wank~|masturbate~|touching_myself off? to|thinking_about|thinking_of you|your|this, ^ <now>? spread your legs <end>|for
    ^ <now>? get naked, strip|bend_over|moan for me, my dick|cock is hard|throbbing|big|huge, touch <yourself> for me`,
  // Said of oneself or of an ex as easily as to the reader, so these count only as a whole message.
  attackAlone:
    "<degrees>? <harshName>, die, homo, shut_up, bite_me, get_lost, cry_more, cry_about_it, get_the_fuck_out",
};
