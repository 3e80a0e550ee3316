import type { PhraseList } from "../match/graph";

/** Distress that deserves a private card. Worry about someone else counts too: a helper needs the numbers. */
export const concerning: PhraseList = {
  concerning: "<deathWish>, <selfHarm>, <harmed>, <worry>, depression|depressions",
  // These count only when said of oneself.
  distress: "<despair>, <selfHatred>, <isolation>, <unwell>",
  // A hint counts only beside another hint or a word of low mood.
  hint: `death, die, be|was|were|am|up dead, of|about dying, alive, grave, corpse, afterlife, existence, disappear <end>,
    painless, agony, misery, miserable, unbearable, darkness, emptiness, pointless, meaningless, give|giving|gave|given up <end>|and|hope
    way_out, end|ending it <end>|and, pills, antidepressants, anti_depressants, antipsychotics, ambulance, hotline,
    in|to|from the? hospital, <firearm>, <blade>, rope, bleed, bleeding, wrists, scars, attempted, relapse, my|the suffering`,
  lowMood: `life, live, living, anymore, pain, suffer~, lonely, loneliness, alone, numb, empty, trapped, escape, burden,
    crying, tears, worthless, worthlessness, failure, urge, urges, goodbye, meds, medication, dead, dying, gone, worse,
    hang_in_there, keep|stop fighting, carry_on, get|gets|getting better, the_end, <nobody> cares, nothing left, sadness`,
  iAm: `i am|was|feel|felt|get, i am|was|keep feeling, i have been|felt|become feeling?, ^ feel|feeling
    make~|made me feel`,
  cant: "can|could not, can no_longer|barely|hardly, unable to, not think i can, not know how|if to|i_can",
  nobody: "nobody, no_one, not a single person",
  living:
    "living, life, being alive, staying alive, existing, existence, going_on, carrying_on, waking_up, breathing",
  gone: "died, die, disappeared, vanished, was|were|am dead|gone, was|were not here|around|alive, did not exist|wake_up",
  deathWish: `
    <suicide>, <suicidal>, ideation, suicidewatch, unalive~, euthanasia for me, painless|peaceful|quick death, die painlessly|peacefully <end>, overdose~, death_wish, noose, carbon_monoxide, kmsl, si thoughts
    want~|wish~|desire|deserve~|ready|wait~|long~|hope~|pray~|urge|try~|like|love|prefer|choose|chose to die|be_dead
    wish~|hope~|pray~ that? i would|could|will|had? die|died|disappear|vanish|stop_existing|not_exist
    wish~ that? i was|were|had never|not been? born|alive|here|existed|around, wish~ i was|were dead|gone
    wish~ i did_not|never exist|existed, should never|not have been born, not ask to be born
    wish~|hope~|pray~ that? i would|do|did|will|could? not|never have_to? wake_up
    sleep|asleep|bed and not|never wake|waking up, sleep forever, never wake|waking up again
    not want to wake_up <end>|anymore|again|tomorrow, rather be dead, rather die <end>, rather not exist|live|be_alive
    not|no_longer want~ to be_alive|exist|keep_living|go_on_living|stay_alive|keep_going|keep_on|carry_on
    not|no_longer want~ to live|go_on|continue|be_here|be_around <end>|anymore|any_more|like_this|but|and|for_myself|this_life|without
    not want to be on|in this earth|planet|world, not feel like living, desire|want~ to not exist|live|be_alive|be_here|be_around
    want~ to disappear|vanish|stop_existing|stop_living|cease_to_exist|fade_away|opt_out_of_life|stop_breathing
    want~|need it|everything|this|life all? to end|be_over <end>|forever|and|but, want~|need it_all|everything to stop|end
    pain|suffering|hurt|ache to stop|end, end|ending|escape the|my|this pain|suffering|misery, make the pain stop|end
    be|being|like a burden, better_off dead, better off? without me, better|easier|happier off? if i <gone>, if i was|were dead|gone
    care|notice|miss_me|matter|cry if|when i <gone>, when|after|once i am dead, when|after i am gone <end>
    think~|thought~|fantasize~|dream~|daydream~|obsess~ a_lot? about|of death|dying|being_dead|my_death|my_funeral|not_existing|jumping|not_being_here|not_being_alive
    about|of|like|considered|to|just ending_it|end_it <end>|and|but|every|again|all, if i end_it, rather end it|things
    hope~|wish~ i|to would|could? get|got hit by <vehicle>, hope~|wish~ <vehicle> would? hit|hits me
    care|concerned|matter if|whether i live|die|lived|died, let me die, kill me now|please|already, please|someone|somebody kill me
    death|dying is|seems|sounds|feels|would_be like? much|the|a|an|my? easier|simpler|better|peaceful|relief|only|answer|escape|nice|appealing|comforting
    welcome~|choose~|crave~|want|pray_for|wish_for|long_for|wait~_for death, not afraid|scared of|to death|dying|die
    only way_out, easy way_out, i should|would be dead, i should have died, dead by now, find my body, my dead? corpse, my dead body
    only thing|reason|person that? is? keep~|kept me alive|here|going|around, only reason i am alive|here|living
    my|failed attempt|attempts <end>, i have? attempted <end>|before|once|twice|last|in|when
    survived my|an|the attempt, made an <any>? <any>? attempt when|on_my, attempt survivor, attempt on my life
    give|giving|gave|given away all? my stuff|things|belongings|possessions, giving|gave all? my stuff|things|belongings away
    my affairs in order, said|saying my goodbyes, want|need|buy|buying|get|getting a <firearm>, pull~ the trigger <end>
    not think|expect|plan i_will|to|on live|make_it|be_alive|being_alive past|much_longer|to_<number>, call of the void
    if|until|till i die|died <end>|tonight|tomorrow|today|now|right_now|nobody|no|it|my|they|would|i, my own? death
    not want~ to die, want to be dead, as dead as i, i want out <end>, wish~ there was|were a|some way_out
    i want to live <end>|but, wish i could live <end>, keep~|kept <myself>|me alive, struggle~|hard|trying to stay alive
    disappear|erase_myself|vanish from existence|the_world|the_earth|everyones, leave|leaving this world|earth|life
    check~ out a_bit|a_little? early, sleep and not wake, <iIntend> look_for|find|use|get|buy a|my <any>? <firearm>
    i own|had|keep|have_access_to a <firearm>, tried to end it|things|everything, i will not be a <any> much_longer
    it is happening|ends|all_ends tonight <end>, tonight is the night <end>
    go|going|gone|went through with it <soon>, not much|long time? left for me, made my peace with death|dying
    courage|guts|nerve|coward|scared|afraid to end_it|go_through_with_it|die, <iIntend> kill|murder someone|somebody|people|everyone, homicidal`,
  selfHarm: `
    self_harm~|selfharm~|self_injure~|self_injury|self_mutilate~|self_mutilation|self_inflicted|self_harmer|nssi
    cut~|hurt~|harm~|burn~|burnt|starve~|punch~|hit~|scratch~|injure~|choke~|mutilate~|bite~ <myself>
    started|stopped|stop|quit|been|keep|back_to|from|about|am cutting <end>|again|and|when|since|for|but|in|at|last
    want|urge|urges|need|used|going|tempted to cut|sh <end>|again|and|but|when|so|tonight|right_now
    i cut <end>|again|last_night|tonight|today|when|because, cut~|burn~|carve~|scratch~ up|into? my arm|arms|thigh|thighs|legs|skin
    cuts|scars|burns on|all_over my arm|arms|wrist|wrists|thigh|thighs, fresh cuts, hide|hiding my|the cuts|scars
    sh urges|scars|relapse|again, clean from sh|cutting, i have? relapsed, about|going|want to relapse, relapsing
    make~|made <myself> bleed|throw_up|puke|vomit, until i start? bleed|bled|bleeding, razor_blade|razor_blades
    i|been|keep|started|and purge|purged|purging, not eaten in|for <number>|two|three|four|five? days
    drink~|drank <myself> to death|sleep|oblivion, drink~ until i black|pass out, drink~|pills|high to numb|forget`,
  despair: `
    hopeless, hopelessness, despair, despairing, no hope <end>|left|for_me|anymore|and|at_all|in, lost|losing|given_up all? hope, i have nothing <end>
    <cant> go_on <end>|like_this|anymore|any_more|living|without|much|any_longer|with|and
    <cant> keep going|living|on|fighting|doing_this, <cant> carry_on, <cant> cope <end>|anymore|any_more|with_life|with_anything
    <cant> take|do|handle|bear|stand|deal_with|face this|it|life|any_of_this? anymore|any_more|any_longer|much_longer
    <cant> take|handle|bear|stand all? the|this pain, <cant> take it|this <end>, <cant> live like_this|with_myself|anymore|with_this
    <cant> make_it|get through another|the|this day|night, how much longer|more i can
    no|not_any|not_a|not_see_a|not_see_the|not_see_any|what_is_the point|reason|purpose|use|meaning in|of|to|for my? <living>|live|go_on|be_alive|keep_going|exist|stay_alive|be_here|anything|continuing
    not see the|a|any point <end>|anymore, what is the point <end>|anymore|of_it_all, no point anymore
    reason|reasons|will|desire|motivation to live|stay_alive|be_alive|keep_living|go_on|carry_on|keep_going|exist
    nothing|anything|something|much|enough left? to live for, worth living, nothing left <end>|for_me|to_lose|to_give
    nothing to look forward to, nothing matters, why am|do|should i alive|live_anymore|exist|go_on|keep_going|keep_living|continue_living
    why i am alive, why bother|keep|continue living, life|everything|existence|living is|feels|seems pointless|meaningless|unbearable|worthless|hell|torture|empty
    life is not worth, my life is over|ruined|a_waste|a_joke|nothing, hate my life, hate <living> <end>|and|so|anymore
    tired|sick|exhausted|done of|with this|my? <living> <end>|and|like_this|anymore|but|i, tired|sick of it_all|everything|fighting_to|suffering|being_alive|this_life|being_me
    done with everything|it_all|this_world <end>, give~|gave|given up on life|everything|myself|living
    i have given up <end>, <iIntend> give|giving up <end>|and, no way_out, not see a|any way_out
    i have|see no future, not see|imagine|picture a|any|my future <end>|for_me|for_myself|anymore, no future for me
    never going_to? get|gets|getting any? better, nothing will|is_going_to? get|gets better, not going_to get any? better
    never be|feel happy|okay|ok again, beyond help|saving|repair|fixing, too_far_gone, rock_bottom, breaking_point
    end of my rope|tether, dead|empty|numb|hollow|dying|broken inside, dark thoughts|place|hole, want out of this? life
    pain|it|this is|feels|has_become unbearable, in constant|much|unbearable pain <end>|and|all, emotional|mental agony
    <iAm> falling_apart|breaking_down|empty|numb|miserable|doomed, not feel anything anymore, cry~ <myself> to sleep`,
  selfHatred: `
    self_hatred|self_hate|self_loathing, hate~|despise~|loathe~ <myself>, hatred of|for|towards <myself>
    <iAm> like? i_am? worthless|useless|unlovable|pathetic|disgusting|unwanted|defective|disposable|subhuman
    feel~|felt worthless, i am|feel broken <end>|and, <iAm> nothing <end>, disgusted with|by <myself>, hate who|what i am, hate being me|alive
    <iAm> like? i_am? nothing_but? a|an complete|total|huge|worthless|useless? burden|failure|waste|mistake|lost_cause|piece_of_shit|fuck_up|broken_person
    burden to|on everyone|everybody|my|others|people, waste of space|oxygen|air|life|skin
    not deserve to live|exist|be_alive|be_here|be_happy|eat|feel_better|be_loved, i deserve to_suffer|the_pain|pain|to_be_hurt`,
  isolation: `
    <nobody> would|will|is_going_to miss|mourn|remember me, <nobody> would|will care|notice <end>|if|when|anyway
    <nobody> cares|gives_a_shit|gives_a_fuck about me, <nobody> loves|needs|will_love|could_love me, <nobody> will ever love me
    <nobody> wants me around|here|alive, i have <nobody> <end>|left|to_turn|to_talk|and, everyone|everybody hates me
    i am|feel completely_alone|totally_alone|utterly_alone|all_alone, alone in this|the world, die alone
    not belong in|on this world|earth|planet`,
  unwell: `
    depressed, depressive episode
    psych|psychiatric|mental ward|hospital|hold|unit, inpatient, 5150, baker_acted, sectioned, grippy_sock|grippy_socks
    i was|got|been|have_been hospitalized|committed, checked <myself> in|into, mental|nervous breakdown, mental_health crisis
    i am in a? crisis, i am having a panic_attack|breakdown, hear|hearing voices, voices are? tell~ me, psychotic episode|break
    stopped|quit taking my|the meds|medication|antidepressants|antipsychotics|anti, off my meds`,
  harmed: `
    i was|got|have_been|am_being|was_being|had_been sexually|physically? raped|assaulted|molested|abused|roofied|drugged|groped|graped|sa_d|saed|trafficked|stalked
    rape~|molest~|assault~|abuse~|roofied|drugged|groped|graped|strangled|choked|chokes|stalking|saed me
    he|she|they|dad|mom|father|mother|boyfriend|girlfriend|bf|gf|partner|husband|wife|stepdad|parents keeps? hits|hit|beats|hitting|beating|punched|punches|slapped|slaps me
    forced himself|herself|themselves on me, forced me to have sex, my rape|rapist|abuser|assault
    afraid|scared|fear for my life|safety, not feel? safe at home`,
  yourself: "yourself, your_self, himself, herself, themselves, themself, oneself",
  worry: `
    kill~|hang~|hung|off|offing|offed|shoot~|shot <yourself>, about|of|to|not|been|you|like harm~|cut~|hurt~ <yourself>
    you are? want|wanted|going|plan|planning|decide to end_it|end_things|end_everything <soon>, you should be alive
    please do not give_up|go_through_with|take_that|take_them|take_the|leave_us, not do anything rash|drastic|permanent|irreversible
    please stay <end>|with_me|with_us|and, throw~ your life away, hope you are alive, your life is worth, your death
    end~ your|his|her|their own? life|lives, take~|took|taken your|his|her|their own life|lives, ended it_all
    not jump <end>, please do not do it|this|anything <end>, please do not die, please stay alive, stay~ alive for
    want you to live|stay_alive <end>, glad you are alive, put the <firearm>|<blade>|<pills> down|away
    if you died|were_gone|were_dead|were_no_longer, permanent solution, cry for help, talk~ you|me|him|her off the ledge`,
};
