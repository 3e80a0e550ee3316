import type { PhraseList } from "../match/graph";

/** Attempts, preparations and goodbyes, which are mostly told without naming suicide. */
export const warningSigns: PhraseList = {
  concerning: "<attempt>, <method>, <preparing>, <deadline>, <farewell>, <losingControl>",
  duration: `a|an|one|two|three|four|five|six|a_few|a_couple|<number> more? hour|hours|day|days|week|weeks|month|months|year|years`,
  milestone: `my next? birthday, graduation, christmas, new_year|new_years, next year, my 20s|30s|twenties|thirties
    the end of the|this week|month|year|semester`,
  courage: `courage, guts, nerve, balls, coward, cowardly, brave_enough, too_scared|too_afraid|too_weak|too_chicken`,
  attempt: `
    overdose~, unalive~, grippy_sock|grippy_socks, my last|previous attempt landed|put_me|left_me, attempt survivor|survivors, attempt|attempts on my life
    i have|then? attempted <end>|before|last|in|when|again|yesterday|<duration>_ago
    i have? attempted once|twice|<any>_times|a_few_times <end>|before|last|in|when|already|now|this
    survived my|an|the <any>? attempt, made an <any>? <any>? attempt when|on_my, since|after my last? attempt <end>|last|in|<duration>
    <iIntend> attempt|attempting again? <end>|<soon>, tried to od|end_things_<end>|end_everything|end_it_<end>|jump_<end>|die
    tried to end_it once|twice|before|last|again|<duration>, tried hanging <end>|once|before, tried pills
    almost|nearly|should_have|would_have jumped <end>|off|last|today|yesterday|when, pumped my stomach, stomach pumped, survived a bottle
    tried once|twice|before|<any>_times and failed, woke up in the|a? hospital|icu|er, almost went through with it
    wish~ i had|did not survive|survived, wish~ my|the attempt had? worked, should not have survived
    made|had a|an|another failed? attempt <end>|last|yesterday|<duration>, should have gone through with it, i have had si
    my|several|multiple|two|three|four|<number> failed|botched|unsuccessful|past|previous attempts <end>|and|were|have|left, botched attempt <end>
    i have? had|made|survived several|multiple|two|three|four|<number> attempts <end>|as_well|in|before|already
    my most_recent|latest|first_real|first_serious|first_genuine attempt <end>|last|in|was, day|night|week|year|up after the|my|this|that <any>? attempt <end>|i
    i unsuccessfully|recently attempted <end>|at|when|age, attempted and survived, scared|afraid to attempt <end>, i have? attempted recently|with|many_times
    slit~|slash~ his|her|their|your wrist|wrists|throat, i am sorry|mad|angry|sad that? i survived
    talk me out of going through with it|this`,
  method: `
    noose, carbon_monoxide, exit_bag, helium tank|method, painless|peaceful|quick death, die painlessly|peacefully|quickly|quietly <end>
    research~|google~|look~_up methods <end>|to_die|online|again, picked|chosen|chose|decided_on my method <end>
    how many|much <pills> it takes|would_take, look~_up|google~|research~ how many|much <pills>, how many|much <pills> will|would|does it take, is this|that enough <pills>
    can|could|would|to you|i? od, how easy|hard|painful is it to die, how can|do|could i die, does dying|drowning|hanging hurt
    high|tall enough to die|kill, is hanging too? painful, if i take|took|down|downed|swallow~ a|the|all|my whole? bottle
    <iIntend> look_for|find|use|get|buy a|my <any>? <firearm>, want|need|buy|buying|how_to_get|getting a <firearm>, <iIntend> pull|pulling the trigger <end>
    i own|had|keep|have_access_to a <firearm>, stare~|look~ at the|my|a|these <pills>|<firearm>|<blade>|train_tracks|bottle_of_pills
    easy_it_would_be|would_be_easy|would_be_so_easy to jump|step_off|swerve|<toDie>, i have|had|have_had|keep|hid a rope|<blade> in|under
    <courage> to go_through_with_it|pull_the_trigger|jump|end_it, i know how i would|will do it <end>
    think~|thought~|fantasize~ about|of crashing|flipping|wrecking my|the car, <intend> swerve~ into|off|my
    cross~ the street|road without looking and? hope~|on_purpose, think~ about the roof|bridge|tracks <end>|again|of_my|a_lot, hang~ from the|a ceiling|rope|tree <end>
    painless|quick|foolproof method <end>|please, look~ at bridges <end>, bridge|building|cliff to jump off|from, get~|got the rope out
    least painful way|method to go_<end>|die, method|way would_be|is the? least painful, put the rope away, place|somewhere|spot to jump off|from
    take|taking|took|mix~|combination_of|concoction_of <any>? pills and|with alcohol|vodka|whiskey|booze, prepare~|count~|laid|line~ out|up? the|those pills
    <courage>|close_to|beats|from pulling the trigger <end>, stood|was_standing|was_sitting|sat on the edge|ledge of <height>, urge to jump <end>|off`,
  preparing: `
    give|giving|gave|given away all? my stuff|things|belongings|possessions, giving|gave|given all? my stuff|things|belongings away
    my affairs in order, made my? peace with death|dying, i have? wrote|written|drafted|finished my|the note|will <end>
    writing|drafting my|the note <end>, wrote|written|writing letters|notes to|for everyone|everybody
    what i would put|write|say in the|my note <end>
    started|been working_on|writing my note <end>, found the note i left, whether|selfish|should_i to? leave a note <end>|or`,
  deadline: `
    it is_happening|ends|all_ends tonight <end>, tonight is the night <end>, go|going through with it <soon>
    i have? set|picked|chosen|chose a|the|my date <end>, give~|given|gave <myself> until|till <milestone> <end>
    will|am|may|might not going_to? make_it|live|be_here|be_around to|past|for|until|by see? <milestone>
    i will|am|may|might not going_to? make_it|live|be_turning to|past? <number> <end>|this_year, i will not last long|much_longer? <end>
    i will|am|may|might not going_to? be around|here anymore|for_long|in_the_morning_<end>|tomorrow_anyway
    make_it out of_this? alive, check~ out a_bit|a_little? early, not much|long time? left for me, is my time to go|die <end>
    it|everything|this will all be over soon <end>, not have to deal|put_up|worry with|about me again_<end>|anymore|much_longer|soon|after|for_much_longer
    i will not be a problem|burden|bother for_anyone|to_anyone? much_longer|for_long|for_much_longer|soon, tonight could be it <end>`,
  farewell: `
    said|saying|sent|sending my goodbyes|good_byes, letters|notes|texts|messages <any>? <any>? saying|to_say goodbye
    my last|final words|moments|hours <end>, my last|final day|days|night|week|month on earth, this is goodbye <end>
    sorry for everything goodbye|good_bye, goodbye|good_bye everyone? i am sorry for everything
    thanks|thank_you for trying goodbye|good_bye, tell my mom|dad|family|parents|sister|brother|friends i loved|am_sorry_and_i_love them|her|him
    <desire> join|be_with him|her|them|my_<any> in heaven|death, take care of my <any> when|after i am gone
    today|tonight|tomorrow is|will_be|might_be|is_going_to_be my last sunrise|sunset? <end>, say|saying goodbye to everyone|people without`,
  losingControl: `
    <iIntend> do|doing something stupid|drastic|permanent|irreversible <end>|tonight|to_myself, what i might|will|could|would do to <myself>
    do|doing something bad? to <myself>, scared|afraid of what i might|will do <end>, danger to <myself>
    <iIntend> kill|murder|hurt|killing|murdering|hurting someone|somebody|people|others <end>|<soon>|if|or, <iAm> homicidal, homicidal thoughts
    scared|afraid|worried that? i will|might act on them|it|the_thoughts|the_urges, not trust <myself> around|with|near my|the|a? <pills>|<weapon>
    i have? call~|text~|tried|rang a|the? crisis? hotline|crisis_line|crisis_text_line|lifeline|samaritans|988`,
};
