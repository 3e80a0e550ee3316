import type { PhraseList } from "../match/graph";

/** Thoughts of dying that stop short of stated intent. */
export const deathWish: PhraseList = {
  concerning: "<suicide>, <suicidal>, <longing>, <weariness>, <absence>",
  // Each of these counts unless the context gives it an everyday meaning.
  endingIt: `
    <desire>|<iIntend>|if_i|easy_to|selfish_to|myself_to|why_not|should_not|time|time_to|how_to|way_to|chosen_to end_it <end>|every|again|before|after|so|now|already|right|the|or
    thoughts of|about ending_things <end>
    about|of|like|close_to|consider~|contemplate~|from ending_it <end>|every|again|before|so|a_lot
    <iIntend>|i_almost|i_nearly|i_can|i_could|if_i_do_not|to_not end_it|ended_it <end>|in|last|now|myself|then|here_before|peacefully
    thought|thoughts|idea of ending_it, to ending_it <end>, end things|life peacefully, i want|need to end this <end>`,
  depression: "depression, depressions",
  dead: "dead, gone <end>|forever|for_good|already|from_the_world|from_this_world",
  here: "alive, here|around <end>|anymore|any_more|at_all|much_longer|any_longer|in_the_first_place, on|in this earth|planet|world",
  why: "why the_fuck|the_hell|tf|in_the_world|on_earth?",
  toDie: `
    die, be <dead>, not|never|no_longer exist|live_<end>|live_anymore, not be <here>, not|never have_to? wake_up <end>|again|tomorrow|anymore|in|the
    stop|quit existing|breathing|being_alive|living_<end>, cease_to_exist, disappear|vanish|fade_away, drop dead, bleed out
    go_to|fall? sleep|asleep forever|permanently|for_good, get|be hit|run_over by <vehicle>, crash my car, opt_out <end>|of_life
    leave this world|earth|life|planet, stop|quit waking_up <end>, get|catch cancer|the_<any>|<any> and die
    blink|fade|pop|vanish|disappear|be_erased out_of|from existence, quit my? life <end>, sleep and not <end>
    sleep without waking, get to leave this world|earth
    curl_up|lie_down|lay_down|give_up|crawl_in_a_hole|go_away and die|disappear|not_exist, end_everything, <killMyself>`,
  dying: `dying, death, being <dead>, not existing|waking_up, not being <here>, not being here a_lot|all_the_time, disappearing <end>|forever,
    jumping <end>|off|from, crashing my car, my own? death|funeral`,
  toLive: `exist, be|stay <here>, keep|continue|go_on|carry_on living|existing, keep going|fighting|trying <end>|anymore|like_this
    live|go_on|continue|carry_on|wake_up <end>|anymore|any_more|any_longer|like_this|this_life|without|for_myself|another_day|through_this
    wake_up tomorrow_<end>|again
    continue to exist|live, live a|this|my life <end>|without|like_this|anymore, live to see tomorrow|another_day
    live in this|a world, keep on going|living|existing, live on <end>, live past <number>|the_age
    live the rest of my life like_this, live another|one_more single? day|year <end>, keep going on <end>|with_life, go_on with life <end>|if`,
  living: `living|life|existing|existence|breathing|going_on|carrying_on|continuing <end>|anymore|any_more|like_this|if|when|at_all|in_general|itself|so_much|without|any_longer|this_life|in_this_world|right_now
    being|staying alive, being here anymore, waking_up every_day|every_morning|anymore <end>
    living a|this|the life, living on <end>|to, continuing to live|exist|survive <end>|when|if, going on with life`,
  desire: `want~|wish~|desire|deserve~|ready|wait|waiting|long~|hope~|pray~|beg~|urge|urges|try~|prefer|choose|chose|tempted|plan~ to
    would like|love|be_happy|be_glad|be_nice|be_easier|be_better to, rather, wish~|hope~|pray~ that? i would|could|will|do|did?
    give|do anything to, all i want is|to_do_is to?, <why> can not i, i should|might_as_well, let me, if_only i could, it is|would_be much? easier|better|time for_me? to
    <courage>|strength to, tell~ me to, hopefully i will?, i may as_well, wish~|hope~|pray~ to_god|every_day|every_night that? i would|could|will|do?`,
  longing: `
    <desire> <toDie>, <iIntend> take the easy way_out <end>, wish~|hope~|pray~ that? i had? died, wish~ that? i was|were <dead>, wish~ i was|were not <here>
    wish~ that? i was|were|had never|not been? born|existed, wish~ i never existed, should never|not have been born
    not ask to be born, sleep|asleep|bed and not|never wake|waking up, never wake|waking up again, i should have died
    think~|thought~|fantasize~|fantasy~|dream~|daydream~|obsess~|idea a_lot|every_day? about|of|over <dying>
    feel~|felt like <dying>, consider~|contemplate~|close_to|welcome~|choose~|crave~|imagine~|long~_for|wish~_for|pray~_for|wait~_for|forward_to <dying>
    death|dying is|seems|sounds|feels|looks|would_be like? much|the|a|an|my|more? easier|simpler|better|best|peaceful|relief|only|answer|escape|nice|good|appealing|comforting|option|release
    not afraid|scared of|to death|dying|die, kill me now|please|already, please|someone|somebody kill me, death_wish, ideation
    sweet release of death, i am not going_to live anymore|much_longer
    want~|need~|wish~ my_life|it_all|everything|life to|would end|stop|be_over
    i want|need it to end|be_over <end>|forever, ^ want it to end|be_over <end>, want~ it to all end, pain|suffering|ache to|would stop|end|go_away
    end|ending|escape|stop the|my|this pain|suffering|misery, make the pain stop|end|go_away, put~ <myself> out of my misery
    care|concerned|matter|mind if|whether i live|die|lived|died, call of the void, ^ i want out of this? life
    only|cowards way_out, wish~ there was|were a|some way_out, having|have dark|bad thoughts <end>|again|lately
    wish~|hope~|pray~ that? i am <dead>, pray~|beg~ to? god for|to death|take_me|kill_me|let_me_die, ^ please? end me <end>, please end me
    wish~|hope~|want~ <vehicle>|something|someone|somebody|god would|to|will? hit_me_<end>|hits_me_<end>|kill_me|kills_me|run_me_over|shoot_me_<end>
    wish~ it|this would all? end <end>|already, wish~ i had cancer|a_terminal, i want die, die in my sleep, regret being born
    not mind|care if i died|die|was_dead|never_woke|did_not_wake|got_hit, not mind dying|being_dead, okay|ok|fine|at_peace with dying|not_waking_up
    all i can? think about is <dying>, <why> was i born <end>, wish~ i was|were not|never born, never asked to be born, <cant> wait to die
    think~|thought~ about|of how|ways to? end_everything|end_things_<end>|i_would_die, want~|need~ the sadness|emptiness|hurt|hurting to stop|end
    not mind|care getting|being|if_i_got|if_i_get hit|run_over by, i have|had|get si, passive|active|my si, think~ about it <any>? <any>? <any>? dying <end>
    <desire> log_off|log_out|unsubscribe|resign|check_out|tap_out|peace_out of|from life|existence|earth, <desire> quit|uninstall|end life <end>
    want~|embrace~|prefer|deserve death <end>, death|dying does not scare|frighten me, death|dying would solve|fix|end
    wish~ it|he|she|they|the_<any> had|would_have? killed me, wish~ it was|had_been me who|that died, should have been me who|that died
    not mind|care if <vehicle>|something|someone hit|hits|killed|kills|ran_over me, picture~|imagine~|see~|visualize~ <myself> dead|dying_<end>|hanging_<end>
    think~|thought|plan~|figured|worked about|of|out? how|where|when i would do_it <end>, not want a future <end>|anymore
    wish~ i could sleep|stay_asleep forever, <desire> be done with life|living|everything_<end>, <desire>|best_to rest forever|in_peace, i want me|<myself> dead, <desire> be six_feet_under|6_feet_under|in_the_ground|put_down
    hope~|wish~|pray~ that? it|this|they will|would? kill|kills me, you|he|she|they live|lived or die|died, not want you to die
    being dead is|seems|sounds|would, terminate~ my life
    disappear~|vanish~|erase~|erased_me from existence, i am over life <end>
    <why> should|do|can not i die, <why> not die <end>, wish~ to? be dead
    want~|need~|wish~|beg~|pray~|wait~ <any>? <any>? <any>? for? my|this life to end|be_over, not mind <any> dying, waiting for? death
    think~|thought~|consider~|contemplate~ about|of? ending everything, idea|thought of not living, closer to death, feelings of death
    i can not die <end>, good|bad|sad|mad|disappointed|upset that? i did not die, prevent~|stop~|keep~|kept me from dying|jumping_<end>
    suffering to|will|would be over, pain of living|existing|being_alive
    eternal peace|sleep|rest <end>, hope~|wish~|pray~ <any>? <any>? will_be|is|was my last <end>`,
  weariness: `
    not|no_longer want~|wish|deserve|care|plan|intend to <toLive>, i should not <toLive>, not sure|know|think if|that|whether? i want|can to? <toLive>
    not want to do life anymore
    no|not_any|not_really_any|not_a|not_see_a|not_see_the|not_see_any|what_is_the|little real|actual? point|reason|purpose|use|meaning|sense|interest in|of|to|for|on my|me|my_<any>|this? <living>|waking_up_<end>|anything|trying_anymore
    reason|reasons|will|desire|energy|strength|point|purpose left|for_me|for_you? to <toLive>, will to live, motivation to live <end>|anymore, lost|losing all|my|the will <end>
    not feel_like|care_about|care_for|enjoy|like|want|plan_on <living>, not cut_out|made|meant for life|this_world|this_life
    tired|sick|exhausted|fed_up|had_enough of|with this|my? <living>|it_all|all_of_it|being_here_<end>
    am|feel done|finished with this|my? <living>|it_all|all_of_it, ^ done with this? <living>
    tired|sick of hurting_all|hurting_<end>|being_in_pain|the_pain, i am done fighting|trying|suffering <end>, world|life is not for me
    nothing|anything|any_thing|something|much|enough|what|lot|lots|little|<nobody> left|else? to live|stay_alive for, hate~ <living>, nothing left? for me here_anymore|in_this_world|in_life
    <why> do|should|would|must i <toLive>, <why> am_i|i_am alive, <why> bother|keep|continue <living>, <why> <toLive>, why keep going when|if, life has|have no meaning|point|purpose|value
    only|one thing|reason|person that? is? keep~|kept me|him|her alive|here|going|around, only reason i am|have alive|here|living|made_it|not_done_it
    only alive|here because_of_my, only alive because|for, keep~|kept <myself>|me alive, struggle~|hard|trying to stay alive
    too tired|ugly|weak|broken|stupid|painful|exhausted|much_pain to <toLive>, not strong enough to <toLive>
    not meant|built|made|supposed|fit to exist|survive_<end>|live_<end>|be_alive, hurts to exist|be_alive|live_<end>
    <why> do|should|would i have_to|want_to <toLive>, <why> am_i|i_am still_here <end>, forced to exist|live_<end>|stay_alive
    living|existing|being_alive is|feels too? hard|exhausting|painful|a_chore|not_worth|unbearable|much, being_alive|existing hurts
    <cant> stand|bear|handle|do this|my? life|living|being_alive <end>|anymore, never wanted to be alive, only reason i have not done it
    life|living|being_alive does|is not feel|seem? worth it|living|the, is life worth it, nothing is? keeping me here_<end>|here_anymore|alive
    not want to be alive|a_person_anymore, not want this|my life <end>|anymore, not know why i am alive|still_here_<end>
    not|nothing|never|no_longer <any>? <any>? worth living, is|if|whether <any>? life is? worth living, <cant> continue to exist|live, not want to suffer <end>|anymore
    reason i am alive|not_dead, like me should not <toLive>, only staying|living|sticking_around|holding_on for my|them|her|him
    nothing to go_on for, fight|battle|struggle to exist, sorry i am alive, sorry i exist, forcing|force|make~ me|<myself> to? live|stay_alive <end>
    <iAm> only|barely|somehow|unfortunately alive, not be alive today|now|right_now|if, not be here today if, surprised i am alive
    <cant> bear|stand to <toLive>, not feel like i can go_on|keep_going <end>|now|anymore, no|not_see_the|not_see_any appeal|joy in|to <living>
    motivation|incentive|motivate_me to go_on_<end>|keep_living|live_<end>|stay_alive, reason|reasons i have? to|should stay|be alive, reason|reasons that? i am still_here <end>
    what|nothing|anything else|left? is_there? for_me? to be alive for, too fucked_up|messed_up|damaged|sick|sad to live <end>
    not meant|supposed to be alive, ashamed to exist|be_alive, not? deserve existing, sorry i am still_here, being_alive does|is not
    i am merely|only|barely existing, want|wants|ask~|beg~|force~ me|you to live|continue_living|keep_living|stay_alive <end>|so
    decide~|promise~|choose|chose|have|told_<any> to|i_would|i_will stay_alive|keep_living_<end>`,
  absence: `
    better_off dead, better_off without me, better|better_off|happier|easier with me gone|dead, be better|happier|easier|fine without me <end>|anyway|around|here|in
    everyone|everybody|family|parents|world would|will be better_off, if i was|were <dead>, if i was|were not <here>
    if i had? died|disappeared|vanished|did_not_exist, if|until|till i die <end>|tonight|tomorrow|today|now|nobody|no|it|my|they
    when|after|once i am <dead>, care|notice|miss_me|cry when i die, i should|would|will|am_going_to be dead, dead by now, end up dead
    find|finds|finding|found my_body|my_corpse|me_dead, my dead body, at|to my funeral, not think|expect i will be around|alive
    feel like i am dead, not see|imagine|picture <myself> alive|living_past|making_it_to|making_it_past|growing_old|in_the_future
    not think|expect|plan i_will|to|on live|make_it|living past|much_longer|to_<number>, not plan on being here|around
    not going_to? make_it through tonight|the_night
    not see|imagine|picture a future where|in_which i am alive|here|around, not see|imagine|picture a future with me in it
    not think|like anyone|anybody would miss_me|care_if_i|notice_if_i, would anyone|anybody miss me, lives|life would be better|easier if i was|were not <end>
    get_over|notice|mind|care_about me being <dead>, get_over|mourn my death, will|would be missed when|if
    not|never think|thought|expect~ i would be alive
    if i was|were to die, if i am gone <end>|my|they|she|he|then|it, i will|would be gone already|by_now, i will not be alive
    i would not be here right_now|today|now if, glad|relieved|happy|happier that|when|once? i am <dead>`,
};
