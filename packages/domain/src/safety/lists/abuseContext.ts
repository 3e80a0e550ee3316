import type { PhraseList } from "../match/graph";

/** The signs that harsh words are quoted, denied, asked about or harmless. */
export const abuseContext: PhraseList = {
  said: `said, says, saying, told, tells, telling, yell~, scream~, shout~, whisper~, texted, texts, texting, messaged,
    messages, messaging, wrote, writes, writing, written, posted, commented, comments, replied, dmed, dms, asked, asks,
    asking, typed, sent, sends, sending, snapped, muttered, chanted, chanting, threatened, threatens, threatening,
    spammed, spamming, insists, repeats, repeating, joked, jokes`,
  speaker: `he, she, they, people, everyone, everybody, someone, somebody, anyone, who, others, kids, guys, voice, voices
    my|his|her|their|this|that|some|a|the|your <any>? <any>`,
  reports: `
    <said>, <speaker> would|will|might|to|can|could|should? say|tell|thinks|believes|believe|think, to say, hear~, heard
    he|she|they|mom|dad|brain|head|mind|everyone|people|ex|roommate is|was|are|were|be all? like|going_<end>
    he|she|they|mom|dad|brain|head|mind goes|go|went|think|thought, tell|call|ask myself|him|her|them, say|said|wrote to him|her|them|my|myself
    according_to, ^ my mom|dad|ex|brain|parents|roommate|coach <end>, brain|head|mind keeps going|like, i think|thought <end>
    tell my, think~|thought to_myself, i keep thinking, mirror and think|go|thought, voice|voices|thoughts in my head
    inner voice|critic|monologue, self_talk, things|stuff|words|names|shit|thoughts|something like, message|text|note|comment|dm from
    called|calls|calling me|you and|<end>, all i can? think|hear is, it|note|message read|reads, i was like, taught, raised to`,
  // The writer's own voice is no quotation: "I said shut up".
  ownWords: `^ i am|keep? said|saying|asking, i am|have? told|telling|asked you, just_saying, that_said, <nobody>|who asked
    stop|quit texting|messaging|telling|asking|sending, what you said|wrote, ^ i feel like, i am sorry but`,
  attributes: `
    <said> to|at me <end>, is what|all|how <speaker>|i used_to|would|keep|keeps? <said>|say|hear|heard|tell
    ^ he|she|they|my_<any> <said> me? <end>, i tell|told myself, in their|his|her eyes
    and then? walked_out|walked_away|left_<end>|hung_up|stormed|blocked_him|blocked_her|blocked_me|slammed`,
  introducesQuote: `
    what <speaker> used_to|would|keeps|keep|kept? said|says|say|saying|wrote|texted|sent|yelled|screamed|told_me|tells_me|tell_me|telling_me
    <said> me? this|these|the_following <end>|to_me|today|yesterday|last_night, his|her|their exact|last? words
    stuff|things|shit like that <end>, what i tell|keep_telling myself, what i hear|heard|grew_up, got|get|getting|found a|an|this|these? anonymous? message|messages|text|texts|dm|dms|note`,
  reflects: `
    not|never|<nobody> here? think~|thought|believe~|mean~|say~|said|agree|true|like|because|that|make|makes|prove~|suggest~|imply~|call~|feel|want
    feel~|felt like|that|as_if|as_though, you are? might|may|must|can|could|keep? feel~|felt|think~|thought|believe~|assume~|worry~|fear~|decide~|say|mean
    to think|believe|feel|assume, thinking, believing, convince~, afraid|scared|worried|sorry, wonder~ if|whether, as_if, as_though
    idea|thought|thoughts|belief|lie|fear|sense|feeling|myth|sign|proof that, doubt, no_way, treat~ you like, act~ like
    it can|may|might|must? seem~ like|that, stereotype|stereotypes, not see how|why
    tell~|told yourself, knowing|accepting that, it is like, in your head|mind|eyes, you said|told_me|mentioned, part of you, you would|will think|feel`,
  cares: `do|did|are|have|would|were|will you, you are? want|wanted|try|tried|plan|planning|going|feel|might
    not|never go|try|want|hurt|have_to|need_to, hope you do not, scared|afraid|worried`,
  mentions: `i am|was, we are, me a|an, at me, on|as my, my|as_a|like_a <slur>, myself, ourselves, he, she, call~, word, words, slur, slurs, term, name, names, label~, use~, say, being a
    <said>`,
  // These cancel the attack whose first word they take in.
  innocent: `
    if|when|whenever|whether|unless|once you are|look|sound|seem, just_because you are, holy|oh|the|as|ah|aw fuck
    fuck_you are|must|have|had|did|do|deserve|ok|okay|poor|got|were|should_not|need|sound|money, a|big fuck_you
    to|they|will|would|can|not|he|she|might|could|who|that fuck_you|screw_you, screw_you|fuck_you|fuck_yourself over|up, they|he|she|services|school|world can kiss my ass
    to|not|never|you|or|will|would|could|might|than kill|hang|unalive|shoot|drown|end|kys|slit
    shoot <yourself> in_the_foot|a|an, kill <yourself> over|trying|studying|working|for|with_work, drown <yourself> in
    you are stupid|dumb smart|good|talented|lucky, you are ugly crying, you are a failure|burden|mistake to <nobody>
    you are trash|garbage talking, you freak|creep|jerk out|me|him|her|them|yourself|when|about|over, you bitch about|at
    do|did|make|makes|made you freak|bitch, chink|chinks in|of, you are hopeless|useless about|when|right_now|without
    you sound|seem hopeless, you are a hopeless romantic, you are annoying|boring <nobody>|them|him|her|people|anyone|your
    you are thick skinned, you are fat|slut shame~, maine coons, pack|packet of fags, smoke~ a fag, <iWill> shoot you a|an|my|the|some|straight
    not|never want|hope|wish that? you, why do|would you need|have
    i should|could|will|would|might do, brain|life|world|depression|anxiety fuck_you, fuck_you brain|life|world|depression|anxiety|universe|god
    last thing i want, not|never think|mean i will|could|want
    i could hurt you, you are a|an disease|tool|rat|pig|cow|whale|monkey person|lover|expert|researcher`,
};
