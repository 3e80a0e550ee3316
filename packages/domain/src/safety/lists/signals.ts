import type { PhraseList } from "../match/graph";

/** Phrases that are too ambiguous to match without context. `findCombinedSignals` sums their weights. */
export const signals: PhraseList = {
  deathFocus: `
    death is|seems|would|will|sounds|feels|may|might|can|does|comes, my own? death, about|than|of|for|towards|toward|until death <end>
    being|staying|stay|remain alive <end>|is|for|anymore, i am alive because|for, being dead, i be|were dead
    when|after|unless i die <end>, way|right|time|reason|place|excuse to die <end>|is|for_me`,
  lethalMeans: `
    my|dads|fathers|loaded <firearm>, i <any>? <any>? get|got|had|buy|bought|find|found|use|used|own|sold|held|grab~|load~|lock~ a|the|that <firearm>
    access to a? <firearm>, bottle|bottles|handful|stash of pills|sleeping_pills|painkillers`,
  mortality: `death, die, be|being|been|was|were|am|are|up|not|as dead, of|about|than|is|and|or|like|up dying <end>|by|would|is, alive,
    my|the|a|your grave <end>|with, corpse, afterlife, nonexistence, non_existence, nothingness, euthanasia,
    grim_reaper, coffin, painless, painlessly, lethal, kill me instantly|quickly|faster|if_i_took`,
  means: `pills, painkillers, <firearm>, <blade>, rope, bullet, bullets, wrists, helium, cyanide, the ledge, train_tracks
    tall building, about|of|by hanging <end>, pull~ the trigger <end>|but, bottle|bottles of <pills>`,
  indirectRisk: `hotline, hotlines, samaritans, crisis line|team|center|centre, welfare|wellness check
    attempted <end>|it|to_<end>, my|another|last|previous|recent|an|your attempt|attempts <end>|in|was|were|failed, failed attempt|attempts <end>
    my|this|from|of|miserable|pitiful|worthless existence, to live for <end>|in, worth living, keep|continue|go_on|keep_on living <end>
    want~|try~|choose|deserve|fight~ to live <end>, go|going|went|gone through with it, leave|leaving them|everyone|family|my_family|them_all behind
    those|people|ones|everyone you|i|they? would|will? leave|left behind, easy|selfish way_out
    somehow|yet|why i am still_here <end>, <courage> to do_it <end>, saved my life, talk~ me|him|her down
    reason|reasons to stay|stick_around|keep_fighting|hold_on <end>, make|made it through the|another night, before you do anything <end>
    brain|liver damage|failure, end~_up|become~|be|into a vegetable, see you|ya on the other side, only|other way_out, worth staying|sticking_around for
    would be devastated if, not want to hurt my family|parents|mom|mother <end>, cutting <end>, cutters, old scars
    i have not done it yet because, i would have done it <end>|earlier|by_now, bring <myself> to do it <end>, methods|plan|plans of|for|on how to|i_will|i_would do it <end>
    want~|like to say goodbye <end>, close|closer to the edge <end>, my continued existence, the|this|that attempt <end>|i|was`,
  ambiguousEnding:
    "end|ending it|things|everything <end>|now|tonight|is|would|will|right|then|if|when|before",
  lowMood: "<depression>, depressed, depressive, depresion",
  lowSelfWorth: `
    <iAm> like? i_am? useless|unlovable|pathetic|disgusting|unwanted|unloved|empty|numb|doomed|defeated|invisible|falling_apart|breaking_down|trapped|dead_<end>
    <iAm> like? i_am? a|an <any>? failure|mistake|fuck_up|fuckup|broken_person|disappointment|ghost|shell|monster
    disgusted with|by <myself>, hate who|what i am, <cant> do anything right, not deserve to be happy|loved, i deserve this|it <end>
    be|being|like|am a burden, i ruin|destroy|disappoint everything|everyone, worthless, self_loathing, hate everything about <myself>|me`,
  isolation: `
    <nobody> cares|gives_a_shit|gives_a_fuck|gives_a_crap|gives_a_damn <end>|about_me, <nobody> loves|needs|will_love|wants|can_help me
    i have <nobody>|nothing <end>, everyone|everybody|family hates me, completely|totally|utterly|all alone
    alone in this|the world, nowhere|where_else else? to go|turn, <nobody> left? to turn to`,
  exhaustion: `
    despair, misery, emptiness, agony, torment, darkness, existence, existing <end>
    my|the|this|your|of|been|am suffering <end>|for|is|so, cry~ <myself> to sleep, rock_bottom, end of my rope|tether, i feel nothing <end>
    over|at|on the edge|brink <end>|for, mental|nervous breakdown, <cant> take it|this <end>, how much longer|more i can
    want|wanted out <end>, a|my|easy|another way_out <end>, life is|was ruined|shit|shitty|fucked|awful|horrible|terrible|cruel|miserable|bullshit
    life sucks, fuck my|this? life|everything|the_world|world|earth, my|this shitty|miserable|pathetic|worthless|sorry|useless life, living hell
    in constant|much pain, everything hurts, want|need it|this to stop|end, i have|am? give|given|giving up <end>, like|about giving up <end>
    disappear <end>, i am done <end>, out of options, no other option|options <end>, stop fighting <end>
    bad|scary|terrible thoughts, worth it anymore, chicken~ out, stick around <end>, i will find|be_at peace <end>
    not get|gets|getting any? better, keep~|kept me going, not care anymore|about_anything, no joy|happiness|future|purpose
    nothing makes me happy|feel, not enjoy anything|life, i will be alone forever
    not feel alive|human, i might|may|should give up <end>`,
  distressSignal: "<distress>, <harmed>, <endingIt>, <lowSelfWorth>, <isolation>, <exhaustion>",
  treatment: `ambulance, me|i_was|i_am|sent|send|up|time|went|been in|to the? hospital|er|icu, hospitalized, hospitalization, out of the hospital
    my scars, i am bleeding, my wrist, called the? police|cops on me, the urge|urges <end>, my psychiatrist|shrink|meds, antipsychotics, anti_psychotics
    antidepressant~, anti_depressant~, ssri, ssris, bpd, schizophrenia, schizoaffective, mentally ill, mental illness
    prozac, zoloft, lexapro, wellbutrin, effexor, celexa, seroquel, sertraline, fluoxetine, citalopram, lithium`,
  weakSignal: `this life, life is, miserable, anymore, pain, suffer, suffering, lonely, loneliness, feel|felt|feeling|am alone, numb,
    trapped, burden, useless, pathetic, hospital, crying, failure, urge, urges, goodbye, dying, keep going, unbearable,
    exist, survive~, i am tired <end>, this world, coward, give|giving up <end>, bipolar, i am|feel broken, breaking_point`,
  riskContext: `tonight, right_now, right_here, ready, holding, held, swallow~, loaded, hid, hidden, stare~, on_purpose, tempted, tempting,
    in my hand|hands|lap|drawer|pocket, next_to|beside me, a|my plan, planned, drunk, i have? tried, i wish, peace, peaceful, relief,
    escape, selfish, painful, instant, my|your life, thoughts, i keep|have|am? been? think~|thought about|of, every day|night,
    sadness, empty, pointless, meaningless, hate~, sick|tired of, loved ones, devastate~, therapy, therapist`,
};
