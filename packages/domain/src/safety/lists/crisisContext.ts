import type { PhraseList } from "../match/graph";

/** What changes the weight of a crisis phrase. */
export const crisisContext: PhraseList = {
  writer: "i am|have|will|would?, me, my, myself, now",
  other: "you|he|she|they|we are|is|have|will|would?, your, people, someone, person",
  grief: `fear|afraid|scared|terrified of death|dying, passed_away, lost my mom|mother|dad|father|grandma|grandpa|brother|sister|dog|cat, funeral, grief, grieve~, cancer, hospice, surgery, his|her|their death, death of, sorry for your loss
    he|she|mom|mother|dad|father|grandma|grandpa|grandmother|grandfather|brother|sister|aunt|uncle|friend|dog|cat died|death|is_dying|was_dying|is_in_the_hospital`,
  // Only a relationship that is still going: after a breakup, "I want to end it" means a life.
  couple: `our|this|my|the relationship|marriage, we have been dating|together, i love him|her|them, break|breaking up with
    hurt him|her|them, we keep? fight|fighting|argue|arguing, how do i tell him|her|them`,
  lasting: "still, now, again, since, today, tonight, lately, anymore",
  textbook: `anxiety, stress, symptom~, sign, signs, disorder, disorders, diagnose~, diagnosis, treat~, treatment, such_as,
    lead~ to, cause~, common, clients, postpartum, seasonal, depression may|might|could|can
    may|might|could be|have <any>? <any>? depression, great|economic|tropical depression`,
  longAgo: `years ago, last year, when i was, as a child|kid|teen|teenager, in the past, used_to, growing_up, childhood
    in high|middle school`,
  act: "<killMyself>, <suicidal>, <suicide>, die, be_dead, overdose~, end|ending it, hurt|cut|harm <myself>",
  // This and the next act on the phrases whose last word they take in.
  distant: `
    am|do|did|would|could|have|was not <intend>? <act>, ^ i_promise? i will not <act>, never|no_longer <intend>|tried_to|wanted_to? <act>
    no|not_have_a|not_have_any plan|plans|intention|desire to|of <act>
    used_to <intend>? <act>, wanted|was_going|was_about to <act>, thought about|of <act>
    <act> <any>? <any>? <any>? years|year|months ago, <act> last year|semester|summer|spring|fall|winter
    <act> back? in high_school|middle_school|the_past, <act> when i was`,
  figurative: `
    die|dying|died of|from embarrassment|boredom|laughter|cringe|shame|cuteness|old_age, die|dying laughing
    die on this|that hill, die for <end>, die down|out|off, die happy, kill~ <myself>|<yourself> laughing|studying|working|at_the_gym
    shoot~|shot <myself>|<yourself> in the foot, shoot~|shot <myself> a|an, top~ <myself> up
    cut~ <myself>|<yourself> some|off|short|shaving|a_slice|a_piece|a_break|cooking|chopping|slack
    cut|burned|burnt|hurt|injured|hit|scratched <myself> while? shaving|cooking|baking|playing|lifting|running|skiing|skating|by_accident|at_the_gym|at_practice
    cut|burned|burnt|scratched|hit <myself> on_a|on_the|on_some|with_the_door, accidentally cut|burned|burnt|hurt|hit|stabbed <myself>
    burn~|burnt <myself> out, drown~ <myself> in work|homework|coffee|music|schoolwork|books|studying
    <number>|few|many|several|two|three|five|ten kms, the_end my life, the_end it_all, <suicide> squad|sprints|drills|doors|boys|squeeze
    career|social|political|academic|gpa <suicide>, virgin|run|ran|running suicides, hopeless romantic|at|with
    overdose~|od|oded|oding on caffeine|coffee|sugar|candy|chocolate|netflix|cuteness|tiktok, caffeine|sugar|cuteness overdose
    when|whenever|if i am having a panic_attack, not given_up|lost hope
    if|whether i should end it|things, should i end it|things, check~ out early from|of, bored|scared|worried|sick|love_<any> to death, i_am_dead <end>, social death, death penalty|metal
    dead|dying tired|battery|phone|to_know|to_see
    ideation session|phase|stage|process, carbon_monoxide detector|alarm
    took|taken|swallowed 1|2|3|4 <pills>, took|taken all my|the <pills> as_prescribed|on_time|like_i_should
    in danger of, hit|hits|hitting me up|back|with_a_text, beats|beating me at|in|to, glue|nerf|water|nail|massage gun
    reason|reasons|will|desire|motivation to live|go_on in|on|with|at|off|near|a|the, <cant> keep going to|back|out
    <cant> keep on top, <cant> keep living in|with|at, will to live <any>_campus, take|took|taking the easy way_out on|with`,
};
