import type { PhraseList } from "../match/graph";

/** Thoughts of dying that stop short of stated intent, and the signs around them. */
export const deathWish: PhraseList = {
  concerning: "<suicide>, <suicidal>, <longing>, <weariness>, <absence>, <attempt>, <preparing>",
  // Each of these counts unless the context gives it an everyday meaning.
  endingIt: `
    <desire>|<iIntend>|if_i|easy_to end_it <end>|every|again|before|so|now|already|right|the
    about|of|like|close_to|consider~ ending_it <end>|every|again|before|so|a_lot`,
  depression: "depression, depressions",
  dead: "dead, gone <end>|forever|for_good|already",
  here: "alive, here|around <end>|anymore|any_more|at_all|much_longer|any_longer, on|in this earth|planet|world",
  toDie: `
    die, be <dead>, not|never|no_longer exist|live_<end>|live_anymore, not be <here>, not|never have_to? wake_up <end>|again|tomorrow|anymore|in|the
    stop|quit existing|breathing|being_alive|living_<end>, cease_to_exist, disappear|vanish|fade_away, drop dead, bleed out
    go_to|fall? sleep|asleep forever|permanently|for_good, get|be hit|run_over by <vehicle>, crash my car, opt_out <end>|of_life
    leave this world|earth|life, end_everything, <killMyself>`,
  dying: `dying, death, being <dead>, not existing|waking_up, not being <here>, disappearing <end>|forever,
    jumping <end>|off|from, crashing my car, my own? death|funeral`,
  toLive: `exist, be|stay <here>, keep|continue|go_on|carry_on living|existing, keep going|fighting|trying <end>|anymore|like_this
    live|go_on|continue|carry_on|wake_up <end>|anymore|any_more|any_longer|like_this|this_life|without|for_myself|another_day|through_this
    wake_up tomorrow_<end>|again
    live in this|a world, keep on going|living`,
  living: `living|life|existing|existence|breathing|going_on|carrying_on|continuing <end>|anymore|any_more|like_this|if|when|at_all
    being|staying alive, being here anymore, waking_up every_day|every_morning|anymore <end>`,
  desire: `want~|wish~|desire|deserve~|ready|wait|waiting|long~|hope~|pray~|beg~|urge|urges|try~|prefer|choose|chose|tempted|plan~ to
    would like|love|be_happy|be_glad|be_nice|be_easier|be_better to, rather, wish~|hope~|pray~ that? i would|could|will|do|did?
    give|do anything to, all i want is|to_do_is to?, why can not i, i should|might_as_well, let me, if_only i could, it is easier|better|time to
    courage|guts|nerve|balls|strength|coward|brave_enough|too_scared|too_afraid|too_weak to`,
  longing: `
    <desire> <toDie>, wish~|hope~|pray~ that? i had? died, wish~ that? i was|were <dead>, wish~ i was|were not <here>
    wish~ that? i was|were|had never|not been? born|existed, wish~ i never existed, should never|not have been born
    not ask to be born, sleep|asleep|bed and not|never wake|waking up, never wake|waking up again, i should have died
    think~|thought~|fantasize~|dream~|daydream~|obsess~|idea a_lot|every_day? about|of|over <dying>
    feel~|felt like <dying>, consider~|contemplate~|close_to|welcome~|choose~|crave~|imagine~|long~_for|wish~_for|pray~_for|wait~_for|forward_to <dying>
    death|dying is|seems|sounds|feels|looks|would_be like? much|the|a|an|my|more? easier|simpler|better|best|peaceful|relief|only|answer|escape|nice|good|appealing|comforting|option|release
    not afraid|scared of|to death|dying|die, kill me now|please|already, please|someone|somebody kill me, death_wish, ideation
    sweet release of death, i am not going_to live anymore|much_longer
    want~|need~|wish~ my_life|it_all|everything|life to|would end|stop|be_over
    want~|need it to end|be_over <end>|forever, pain|suffering|ache to|would stop|end|go_away
    end|ending|escape|stop the|my|this pain|suffering|misery, make the pain stop|end|go_away, out of my misery
    care|concerned|matter|mind if|whether i live|die|lived|died, call of the void, i want out of_life|of_this_life
    only|easy way_out, wish~ there was|were a|some way_out, having|have dark|bad thoughts <end>|again|lately`,
  weariness: `
    not|no_longer want~|wish|deserve|care|plan|intend to <toLive>, i should not <toLive>, not sure|know|think if|that|whether? i want|can to? <toLive>
    not want to do this|life anymore
    no|not_any|not_a|not_see_a|not_see_the|not_see_any|what_is_the|little point|reason|purpose|use|meaning|sense|interest in|of|to|for my? <living>|waking_up_<end>|anything|trying_anymore
    reason|reasons|will|desire|motivation|energy|strength|point left|for_me? to <toLive>, lost|losing all|my|the will <end>
    not feel_like|care_about|care_for|enjoy|like|want|plan_on <living>, not cut_out|made|meant for life|this_world|this_life
    tired|sick|exhausted|fed_up|had_enough of|with this|my? <living>|it_all|all_of_it|being_here_<end>
    am|feel done|finished with this|my? <living>|it_all|all_of_it, ^ done with this? <living>
    tired|sick of hurting_all|hurting_<end>|being_in_pain|the_pain, i am done fighting|trying|suffering <end>, world|life is not for me
    nothing|anything|something|much|enough left? to live|stay_alive for, worth living, hate <living>, nothing left? for me here_anymore|in_this_world|in_life
    why do|should|would|must i <toLive>, why am_i|i_am alive, why bother|keep|continue <living>, why <toLive>, why keep going when|if, life has|have no meaning|point|purpose|value
    only thing|reason|person that? is? keep~|kept me alive|here|going|around, only reason i am|have alive|here|living|made_it|not_done_it
    only alive|here because_of_my, only alive because|for, keep~|kept <myself>|me alive, struggle~|hard|trying to stay alive`,
  absence: `
    better_off dead, better_off without me, be better|happier|easier|fine without me <end>|anyway|around|here|in
    everyone|everybody|family|parents|world would|will be better_off, if i was|were <dead>, if i was|were not <here>
    if i died|disappeared|vanished|did_not_exist, if|until|till i die <end>|tonight|tomorrow|today|now|nobody|no|it|my|they
    when|after|once i am <dead>, care|notice|miss_me|cry when i die, i should|would|will|am_going_to be dead, dead by now, end up dead
    find|finds|finding|found my body|corpse, my dead body, at|to my funeral, not think|expect i will be around|alive
    feel like i am dead, not see|imagine|picture <myself> alive|living_past|making_it_to|making_it_past|growing_old|in_the_future
    not think|expect|plan i_will|to|on live|make_it|living past|much_longer|to_<number>, not plan on being here|around
    not going_to? make_it through tonight|the_night, check~ out a_bit|a_little? early, not much|long time? left for me`,
  attempt: `
    overdose~, unalive~, my last|previous attempt <end>|landed|put_me|left_me, attempt survivor, attempt on my life
    i have? attempted <end>|before|once|twice|three|four|multiple|several|last|in|when|a_few|<number>, survived my|an|the attempt
    made an <any>? <any>? attempt when|on_my, since|after my last? attempt, tried to od|end_things|end_everything|jump_<end>
    tried hanging <end>|once|before, tried pills, almost|nearly jumped <end>|off|last|today|yesterday, pumped my stomach
    tried once|twice|before|<any>_times and failed, stomach pumped, survived a bottle, woke up in the|a? hospital|icu|er, almost went through with it`,
  preparing: `
    noose, carbon_monoxide, exit_bag, painless|peaceful|quick death, die painlessly|peacefully <end>
    research~|google~|look~_up methods <end>|to_die|online|again, how many|much <pills> it takes|would_take
    <iIntend> look_for|find|use|get|buy a|my <any>? <firearm>, want|need|buy|buying|getting a <firearm>, <iIntend> pull|pulling the trigger <end>
    i own|had|keep|have_access_to a <firearm>, stare~|look~ at the|my|a <pills>|<firearm>|<blade>|train_tracks|bottle_of_pills
    easy_it_would_be|would_be_easy|would_be_so_easy to jump|step_off|swerve|<toDie>, i have|had|have_had|keep|hid a rope|<blade> in|under
    courage|guts|nerve|balls|coward|scared to go_through_with_it|pull_the_trigger|jump, i know how i would|will do it <end>
    give|giving|gave|given away all? my stuff|things|belongings|possessions, giving|gave all? my stuff|things|belongings away
    my affairs in order, said|saying my goodbyes, letters|notes <any>? <any>? saying|to_say goodbye, made my? peace with death|dying
    it is_happening|ends|all_ends tonight <end>, tonight is the night <end>, go|going through with it <soon>
    <iIntend> do|doing something stupid|drastic|permanent|irreversible <end>|tonight|to_myself, what i might|will|could|would do to <myself>
    scared|afraid of what i might|will do <end>, <iIntend> kill|murder|hurt someone|somebody <end>|<soon>|if|or, <iAm> homicidal, homicidal thoughts`,
};
