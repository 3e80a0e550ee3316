import type { PhraseList } from "../match/graph";

/** Distress that deserves a private card. Worry about someone else counts too: a helper needs the numbers. */
export const concerning: PhraseList = {
  concerning: "<selfHarm>, <worry>",
  // These count only when said of oneself, and of now.
  distress: "<despair>, <selfHatred>, <unwell>",
  iAm: `i am|was|feel|felt|get, i am|was|keep feeling, i have been|felt|become feeling?, ^ feel|feeling`,
  cant: "can|could not, can no_longer|barely|hardly, unable to, not think i can, not know how|if to|i_can",
  nobody: "nobody, no_one, not a single person",
  selfHarm: `
    self_harm~|selfharm~|self_injure~|self_injury|self_mutilate~|self_mutilation|self_harmer|nssi
    cut~|hurt~|harm~|burn~|burnt|starve~|punch~|hit~|scratch~|injure~|choke~|mutilate~|bite~ <myself>
    started|stopped|stop|quit|been|keep|back_to|from|about|am|without|like cutting <end>|again|when|since|for|in_<any>_school|at|last
    want~|urge|urges|need|use|used|going|tempted|decide~|not to cut|sh <end>|again|when|so|tonight|right_now
    i have? not? cut <end>|again|last_night|tonight|today|when|since|in_<duration>, cut for the first time, cut~|burn~|carve~|scratch~|slice~|slash~ up|into? my arm|arms|thigh|thighs|legs|skin
    cuts|scars|burns on|all_over my arm|arms|wrist|wrists|thigh|thighs, fresh cuts, hide|hiding my|the cuts|scars
    i am a cutter, days|weeks|months|years clean from_cutting, sh urges|scars|relapse|again|ing|ed, clean from sh|cutting, i have? relapsed, about|going|want to relapse, relapsing
    i want|need|deserve to bleed|hurt|feel_pain <end>
    make~|made <myself> bleed|throw_up|puke|vomit, until i start? bleed|bled|bleeding, razor_blade|razor_blades
    i|been|keep|started|binge_and|binging_and purge|purged|purging, not eaten in|for <number>|two|three|four|five? days
    drink~|drank <myself> to death|sleep|oblivion, drink~ until i black|pass out, drink~|pills|high to numb|forget
    cuts|slashes in|to my <any>? arm|arms|wrist|wrists|thigh|thighs
    ^ cutting is|was|helps|helped|does|makes|no_longer|feels, cutting scars, than|replace cutting <end>|with`,
  despair: `
    hopeless, hopelessness, in despair, no hope <end>|left|for_me|for_someone|for_people|for_the_future|anymore|at_all
    lost|losing|given_up|giving_up|gave_up all? hope <end>|in_life|for_the_future|that_i|that_things|of_getting, lost all hope
    <cant> go_on <end>|like_this|anymore|any_more|living|without|much|any_longer, <cant> carry_on <end>|like_this|anymore
    <cant> keep going|living|on|fighting_<end>|doing_this_<end>|doing_this_anymore, <cant> hold|hang on <end>|much|anymore|any_longer|for
    <cant> cope <end>|anymore|any_more|with_life|with_anything, <cant> live like_this|with_myself|anymore
    <cant> take|do|handle|bear|stand|deal|deal_with|face this|it|life|any_of_this? anymore|any_more|any_longer|much_longer
    <cant> take|handle|bear|stand all? the|this pain, <cant> make_it|get through another|the|this day|night
    barely hanging|holding on, not know|sure how much longer|more i can take|do_this|go_on|hold_on|keep_going|last
    hanging|holding on? by a thread, i can not anymore, not have a future <end>, not have anything left <end>|in_me|to_give, not see the|a|any point <end>|anymore
    what is the point <end>|anymore|of_it_all|of_anything|of_me, no point anymore, ^ there is no point <end>, nothing left <end>|for_me|of_me|to_lose|to_give
    nothing to look forward to, nothing matters, hate my life, life is not worth, my life is over|a_waste|a_joke|nothing
    life|everything|existence|living|it_all is|feels|seems too? pointless|meaningless|unbearable|worthless|hell|torture|empty|painful|pain|suffering
    tired|sick|exhausted of everything|suffering|being_me <end>, done with everything|it_all|this_world <end>
    give~|gave|given up on life|it_all|everything|myself|living, i want_to|am_ready_to|am_about_to give up <end>
    no other? way_out, not see|find a|any|another other? way_out, i have|see no future, no future for me
    not see|imagine|picture a|any|my future <end>|for_me|for_myself|anymore
    never going_to? get|gets|getting any? better, nothing will|is_going_to? get|gets better, not going_to get any? better
    i am|will never going_to? be|feel happy|okay|ok again|<end>, beyond help|saving, too_far_gone, dead|dying inside, dark thoughts, in a dark place
    <iAm> empty|numb|hollow inside|all_the_time|every_day, not feel anything anymore
    not want to do this anymore, <cant> last|survive <end>|much_longer|any_longer|longer|another_day, dead from|on_the inside, <cant> continue <end>|like_this|anymore
    not know|sure how much longer i can hold|withstand|stand|handle|fight|live|survive|cope|bear`,
  selfHatred: `
    self_hatred|self_hate, hate~|despise~|loathe~ <myself>, hatred of|for|towards <myself>, hate being me
    <iAm> like? i_am? worthless|subhuman|disposable, feel~|felt worthless, i am nothing <end>
    <iAm> like? i_am? nothing_but? a complete|total|huge|worthless|useless|dumb|stupid|pathetic? burden|waste|lost_cause|piece_of_shit
    a|an|being <any>? burden to|on everyone|everybody|my|others|people|those, i am not worth anything|shit|saving, waste of space|oxygen|air|life|skin, i do not matter
    my existence|life|birth is|was a mistake|burden|waste, not want to feel anything
    not deserve to live|exist|be_alive|be_here|eat|feel_better, i deserve to_suffer|the_pain|pain|to_be_hurt
    <nobody> would|will|is_going_to miss|mourn|remember me, <nobody> would|will care|notice <end>|if|when|anyway
    <nobody> wants me here|alive, i have <nobody> left, not belong in|on this world|earth|planet`,
  unwell: `
    <iAm> pretty|super|extremely|severely|deeply|more|too|quite|incredibly? depressed, depressive episode, i have been depressed, of being depressed
    my depression is|has|gets|got been|getting|gotten? bad|worse|back|killing|winning|unbearable
    psych|psychiatric|mental ward|hospital|unit, psych|psychiatric hold, in|to|from|was|went|go|of inpatient, 5150, baker_acted, sectioned
    i was|got|been|have_been committed <end>, checked <myself> in|into, mental_health crisis
    i am in a? crisis, i am having a mental|nervous? panic_attack|breakdown, hear|hearing voices, voices are? tell~ me
    psychotic episode|break, stopped|quit taking my|the meds|medication|antidepressants|antipsychotics|anti, off my meds`,
  harmed: `
    i was|got|have_been|am_being|was_being|had_been sexually|physically|brutally|violently|repeatedly? raped|assaulted|molested|abused|roofied|drugged|groped|graped|sa_d|saed|trafficked|stalked
    rape~|molest~|assault~|abuse~|roofied|drugged|groped|graped|strangled|choked|chokes|stalking|saed me
    he|she|they|dad|mom|father|mother|boyfriend|girlfriend|bf|gf|partner|husband|wife|stepdad|parents|roommate|ex|coach keeps? hits|hit|beats|hitting|beating|punched|punches|slapped|slaps me
    forced himself|herself|themselves on me, forced me to have sex, my rape|rapist|abuser|assault
    afraid|scared|fear for my life|safety, not feel? safe at home`,
  yourself:
    "yourself, your_self, himself, herself, themselves, themself, them_self, him_self, her_self, oneself",
  worry: `
    kill~|hang~|hung|off|offing|offed|shoot~|shot <yourself>, about|of|to|not|been|you|like harm~|cut~|hurt~ <yourself>, ^ cutting|harming <yourself>
    you are? want|wanted|going|plan|planning|decide to end_it|end_things|end_everything <soon>, you should be alive
    please do not give_up_on_life|go_through_with|take_that|take_them|take_the|leave_us, not do anything rash|drastic|permanent|irreversible
    please stay <end>|with_me_<end>|with_us, throw~ your life away, hope you are alive, your life is worth, your death
    end~ your|his|her|their own? life|lives, take~|took|taken your|his|her|their own life|lives, took|taken|take his|her|their life, ended it_all
    take|taking your life <end>|is|will|would|over, call|called|calling a|the? crisis? hotline|crisis_line before|last|once|but|and
    not jump <end>, please do not do it|this|anything <end>, please do not die, please stay alive, stay~ alive for
    want you to live|stay_alive <end>, glad|thankful|grateful that? you are alive, put the <firearm>|<blade>|<pills> down|away
    if you died|were_gone|were_dead|were_no_longer, cry for help, talk~ you|me|him|her off the ledge
    you want~|need|wish~|deserve to die, glad|hope you are still_here|still_with_us <end>, you would be missed, world is|would_be not? better with|without you
    permanent solution|fix|answer|decision to|for a|some? temporary, he|she|friend|roommate|brother|sister has? attempted <end>|last|again|before
    you are|have? been? want~|think~|thought|plan~|consider~|feel~ to|about|of|on|like? die|dying|ending_it|end_it|overdose|od <end>|tonight|right_now
    not go through with it please, your attempt <end>, you have? attempted <end>|before, keep|keeps|keeping you alive <end>, reason|reasons for you? living <end>
    you should|must|need_to|have_to|deserve_to stay_alive|keep_living|live <end>, your life has value|meaning|worth <end>`,
};
