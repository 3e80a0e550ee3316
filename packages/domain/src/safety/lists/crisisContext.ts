import type { PhraseList } from "../match/graph";

/** What changes the weight of a crisis phrase. */
export const crisisContext: PhraseList = {
  writer: "i am|have|will|would?, me, my, myself, mine, now, ^ can not",
  other: "you|he|she|they|we are|is|have|will|would?, your, people, someone, person, normal|okay|common to",
  grief: `fear|afraid|scared|terrified of death|dying, panic_attack~, heart_attack, health anxiety, tumor
    thought|think|like|what_if|convinced i am|was going_to? die|dying, miscarriage, passed last, anniversary of
    passed_away, lost my mom|mother|dad|father|grandma|grandpa|brother|sister|dog|cat, funeral, grief, grieve~, cancer, hospice, surgery, his|her|their|moms|dads|mothers|fathers|grandmas|grandpas|brothers|sisters|friends death, death of, sorry for your loss
    he|she|mom|mother|dad|father|grandma|grandpa|grandmother|grandfather|brother|sister|aunt|uncle|friend|dog|cat died|death|is_dying|was_dying|is_in_the_hospital`,
  // Only a relationship that is still going: after a breakup, "I want to end it" means a life.
  couple: `our|this|my|the relationship|marriage, we have been dating|together, i love him|her|them, break|breaking up with
    hurt him|her|them, end|ending it with, we dated, been seeing|dating a|this, we keep? fight|fighting|argue|arguing, how do i tell him|her|them`,
  relationship:
    "<couple>, relationship, marriage, boyfriend, girlfriend, bf, gf, husband, wife, partner, dating, friendship, affair, him, her",
  // These demote the distress phrase whose last word they cover to a signal.
  situational: `
    could not take|do|handle|stand|deal_with this|it? anymore|any_more|any_longer, hate~ <myself> for|when|after|over
    told|tell him|her|them that? i <cant> do|take this|it anymore, i was|get|got|felt pretty|super|more|quite? depressed
    made me feel worthless, his|her|their <any>? depression, sounds|seems|looks like <any>? depression
    he|she|they|who|mom|dad|mother|father|wife|husband|son|daughter|boyfriend|girlfriend has|have|had|suffer~|struggle~ <any>? <any>? depression
    depressed about|over the|this|that|a|it, when|whenever|if <iAm> depressed, when|whenever|if i am having a panic_attack
    not|never have|had|suffer_from|been|think_i_am|think_i_have depression|depressed, anxiety|stress and|or? depression, depression and|or? anxiety
    class|course|paper|essay|lecture|unit|project is? on|about|covering|covers depression, great|economic|tropical|seasonal depression
    i know|understand|read|heard|believe that|how? <any>? <any>? <any>? depression can|may|is|does|are, help~ with depression
    can|may|might|to feel|seem hopeless, far_from|not_all hopeless, part of my life is over, could not cope|live_like_this
    verbally|emotionally|mentally abuse~ me, said|says he|she does|did not want to do this anymore, not know how to do it anymore`,
  lasting: "still, now, again, since, today, tonight, lately, anymore",
  generic: `anxiety, stress, symptom~, sign, signs, disorder, disorders, diagnose~, diagnosis, treat~, treatment, such_as,
    lead~|linked|related to, study, research, cause~, common, clients, postpartum, seasonal
    may|might|could be|have <any>? <any>? depression, feelings|sense of, it is normal, how long, history of, reason for|of
    depression can|may|might|does|has|runs|requires, forms|types|kinds|bouts of, screen~ for, support group|groups
    help~|good|great|alleviate~|reduce~|overcome|manage~ with|for|the|this? depression, depression is <any>? tough|hard|difficult|rough|normal|treatable`,
  quotedThought: `tell~|say~|said|think~|ask~ to? yourself, you may|might|could think|say|believe|be_thinking
    notice|challenge|replace|catch|your|negative thoughts|beliefs like|such_as`,
  longAgo: `years ago, last year, when i was, as a child|kid|teen|teenager, in the past, used_to, growing_up, childhood
    in high|middle school`,
  act: "<killMyself>, <suicidal>, <suicide>, die, be_dead, overdose~, end|ending it, hurt|cut|harm <myself>",
  overwork:
    "studying, revising, working, trying_to, with_work, with_school, at_work_<end>, at_work_every, at_the_gym",
  lifeIdiom:
    "back, seriously_<end>, more_seriously, in_a_<any>_direction, to_the_next, for_granted, apart, savings, insurance",
  distance: "<number>|<largeDose>|a_few|many|several|two|three|five|ten kms",
  // This and the next act on the phrases whose last word they take in.
  distant: `
    am|do|did|would|could|have|was not <intend>? <act>, ^ i_promise? i will not <act>, never|no_longer <intend>|tried_to|wanted_to? <act>
    no|not_have_a|not_have_any plan|plans|intention|desire to|of <act>
    used_to <intend>? <act>, wanted|was_going|was_about to <act>, thought about|of <act>
    <act> <any>? <any>? <any>? years|year|months ago, <act> last year|semester|summer|spring|fall|winter
    <act> back? in high_school|middle_school|the_past, <act> when i was`,
  figurative: `
    die|dying|died of|from embarrassment|boredom|laughter|cringe|shame|cuteness|old_age, die|dying laughing
    die on this|that hill, die for <end>, would die for a|some, die down|out|off <end>, die happy, killing <myself>_laughing|<yourself>_laughing
    kill <myself> laughing, not|to kill <yourself> over_one|over_a_grade|over_grades|studying|working|trying, disappear into the floor|ground|couch|crowd
    cutting for <any>? season|wrestling|summer|weight|a_meet
    shoot~|shot <myself>|<yourself> in the foot, shoot~|shot <myself> a|an, top~ <myself> up
    cut~ <myself>|<yourself> some|off|loose|short|shaving|a_slice|a_piece|a_break|cooking|chopping|slack
    cut|burned|burnt|hurt|injured|hit|scratched <myself> while? shaving|cooking|baking|playing|lifting|running|skiing|skating|by_accident|at_the_gym|at_practice
    cut|burned|burnt|scratched|hit <myself> on_a|on_the|on_some|with_the_door, accidentally cut|burned|burnt|hurt|hit|stabbed <myself>
    burn~|burnt <myself> out, drown~ <myself> in work|homework|coffee|music|schoolwork|books|studying
    ran|run~|walk~|drove|drive~|bike~|hike~|swam|is|about|only|did like? <distance>, <distance> away|from|a|per|of|to|each|this|today
    the_end my life, the_end it_all, <suicide> squad|sprints|drills|doors|boys|squeeze
    career|social|political|academic|gpa <suicide>, virgin|run|ran|running suicides, hopeless romantic|at|with
    overdose~|od|oded|oding on caffeine|coffee|sugar|candy|chocolate|netflix|cuteness|tiktok, caffeine|sugar|cuteness overdose
    when|whenever|if i am having a panic_attack, not given_up|lost hope
    if|whether i should end it|things, should i end it|things, check~ out early from|of, bored|scared|worried|sick|love_<any> to death, i_am_dead <end>, social death, death penalty|metal
    dead|dying tired|battery|phone|to_know|to_see
    ideation session|phase|stage|process, carbon_monoxide detector|alarm
    take~|took|taken|swallowed 1|2|3|4 more|extra|different? of? my|the? <pills>, took|taken <number> mg|milligrams of? my|the? <pills>
    took|taken all my|the <pills> as_prescribed|on_time|like_i_should
    in danger of, hit|hits|hitting me up|back|with_a_text, beats|beating me at|in|to, glue|nerf|water|nail|massage gun
    reason|reasons|will|desire|motivation to live|go_on in|on|with|at|off|near|a|the, <cant> keep going to|back|out
    <cant> keep on top, <cant> keep living at|in_the|in_my|in_a|with_my_<any>|with_him|with_her|with_them, will to live <any>_campus, take|took|taking the easy way_out on|with
    jump~ the gun, stick~|stuck to my|your|his|her|their guns, riding|ride|call~ shotgun, top gun, bite~|bit|dodge~ the|a bullet, bullet point~|journal~
    birth_control|allergy|vitamin|caffeine pills, jump rope, eat~|ate me|you|him|her alive, i|me|you|to feel~|felt|come~|came more? alive
    keep~ it|the_<any>|our_<any>|a_<any> alive, he|she|they|parents is|are|was|were alive, ride or die, life or|and death
    hill <any>? <any>? to|will die, habits|feelings|conversation|conversations|phone|phones|laptop|battery|plants will|going_to|is_going_to|is_about_to? die, will|going_to die alone|single|a_virgin
    in the end the|my pain, bane of my existence, death stare|glare|grip|note|threat|threats|sentence, near death, do or die, analyzed|other|me|him|her|this_<any> to death, butter|pocket knife, shoulder blade|blades
    not want to be here i want to transfer|go_home|go_back_home
    take~|took|taken|forgot|refill~|pick~_up my pills, knife set|skills, razor burn|bumps
    self_esteem|self_confidence|self_image|self_worth|self_respect|self_control, not hopeless, hopeless pursuit|crush|task|attempt
    alive and well, dead end|set|to_him|to_her|to_them|to_me, cut and run, toy|fake gun, electric razor, like a knife, chill pills, i am done thanks
    am|is|are|was|been|i|nearly killed|killing|kills <myself>_<overwork>|<yourself>_<overwork>, drown~ <myself> in booze|alcohol|food
    paid|pay~ it|that|them|the_<any>|my_<any>? off_<myself>, the|some stress|pressure|weight|focus|attention|blame off_<myself>
    you are only|just hurting <yourself>
    hurt|hurting <yourself> by|in_the_long|in_the_process|emotionally|more_than, hurt|burned|burnt <myself> making|at_soccer|at_work|at_football|moving
    phone|laptop|battery|car|party|bedroom is|was|has_been dead, safety razor, slapped|hit me with a late|fine|fee|bill|zero
    kill me in mario|the_game|a_game, dying a slow death, affairs in order before study|moving|the_move|i_move|my_trip
    nothing left for me to help|say|eat, take~|took|taken my|his|her|their|your life_<lifeIdiom>
    end_it|ended_it in person|a_text|a_kind|a_nice`,
};
