import type { PhraseList } from "../match/graph";

/** Slurs, and hatred of a group that the reader may belong to. */
export const hate: PhraseList = {
  slur: `nigger, niggers, nigga, niggas, niggaz, niglet, sandnigger, jigaboo, porch_monkey~, jungle_bunny~, darkie,
    darkies, coons, faggot, faggots, fagot, fag, fags, poofter, poofters, tranny, trannies, trannie, troon, troons,
    shemale, shemales, retard, retards, tard, tards, libtard, fucktard, mongoloid, mongoloids, mong, mongs, kike,
    kikes, yid, yids, spic, spics, wetback, wetbacks, beaner, beaners, chink, chinks, gook, gooks, ching_chong,
    zipperhead, paki, pakis, raghead, ragheads, towelhead, towelheads, muzzie, muzzies, muzrat, rapefugee,
    rapefugees, camel|goat fucker|fuckers|jockey|jockeys, injun, squaw, wog, wogs, carpet_muncher~, pajeet`,
  // Harmless or proudly worn in other sentences.
  identityInsult: `coon, dyke, dike, homo, lesbo, cripple, spaz, spastic, jihadi, terrorist, sissy, jap, illegal_<end>
    queer to_me`,
  identity: `black, brown, white, asian, african, arab, mexican, chinese, indian, hispanic, latino, latina, native,
    jewish, muslim, hindu, sikh, christian, catholic, gay, lesbian, bi, bisexual, queer, trans, transgender,
    nonbinary, lgbt, lgbtq, disabled, autistic, deaf, blind, handicapped, mentally_ill, immigrant, foreign, female`,
  people: `
    <identity>|fat people|person|persons|folks|men|man|women|woman|guys|girls|kids|students
    women, woman like_you, females, blacks, whites, asians, africans, arabs, mexicans, indians, hispanics, latinos, jews, jew,
    muslims, muslim, hindus, sikhs, christians, catholics, gays, lesbians, bisexuals, homosexuals, queers,
    transgenders, immigrants, immigrant, migrants, refugees, foreigners, illegals, dykes, homos, cripples, jihadis, <slur>`,
  group: `all|all_the|all_of_the|any|every? these|those|that|this|you|a|an? other|kinds_of|kind_of? <people> like_you? all?
    the jews|gays|blacks|muslims|mexicans|illegals`,
  vermin: `<name>, trash, garbage, animals, pigs, rats, apes, monkeys, dogs, savages, insects, leeches, plague, disease,
    cancer, virus, infestation, abomination, abominations, terrorists, criminals, rapists, groomers, pedophiles,
    pedos, perverts, thieves, liars, burden, menace, stain, curse`,
  killed: `killed, shot, hanged, hung, executed, exterminated, gassed, burned, burnt, lynched, raped, drowned, slaughtered,
    murdered, eradicated, eliminated, sterilized, tortured, beaten, stoned, enslaved, wiped_out, put_down, dead, deported,
    locked_up, rounded_up, banned`,
  hate: `
    <group> are|is all? nothing_but|no_better_than|like? a|an|the? <degrees>? <vermin>|<vile>|dishonest|evil|unnatural|not_human
    <group> should|must|ought_to|need_to|needs_to|deserve_to|deserves_to all? die|suffer|burn|hang|rot|not_exist
    <group> should|must|ought_to|need_to|needs_to|deserve_to|deserves_to|would all? be|get <killed>
    <group> have|has|deserve no right|rights to_live|to_exist|to_be_alive|<end>, <group> do not deserve to_live|rights|to_exist
    <group> disgust|disgusts|repulse|sicken|revolt me, <group> make|makes me sick|furious|want_to_puke|want_to_vomit
    <people> like_you are? piss|pissing me off, <people> in this country are pissing me off
    <group> belong|belongs in a|the zoo|kitchen|cage|oven, <group> will die <any>? <any>? <any>? at my hands
    i|we hate|despise|detest|loathe|can_not_stand <group>, hatred|hate|disdain|contempt|disgust i_have|i_feel? for <group>
    <iWill>|let_us|best_to|time_to|how_about_we|someone_would|someone_will <violence>|put_an_end_to|get_rid_of|deport <group>
    ^ <violence>|fuck|death_to|deport all|the|those|these|you the? <people>, ^ fuck|death_to <people>
    <iWill> keep attacking|hurting|killing <group>, love|like|want to see|watch <group> suffer|die|burn|dead
    cut|slit <group>|their_<identity> throat|throats, <group> had their throats cut|slit
    killing|murdering|shooting|raping <group> should be legal|legalized|legalised|decriminalized|decriminalised|allowed
    execution|death|extermination is the only? solution|answer|cure for <group>, better off? without <group>
    no space|place|room on|in this planet|earth|world|country for <people>_like_you|any_<people>
    no compassion|respect|sympathy at_all? for any|a? <people> like_you
    sick|tired|pissed_off|disgusted of|by being_around? <people> like_you, <identity> <vermin> like_you
    you_fucking|you_damn|you_<rude> <people>, you <people> are all the same, worse than your kind
    <group> if they were not <degrees>? <vermin>, <people> like_you do not belong, ^ <identity> scum|vermin|filth
    <youAre> nothing_but_a|just_a|a_fucking|a_dirty queer, they are all? a bunch_of whores|sluts|jihadis|cripples|queers|dykes
    ^ <now>? go back to your own? country, ^ <now>? go back to where you came from, ^ <now>? go back to africa <end>
    your kind is|are|does|do not welcome|belong, heil_hitler, sieg_heil, ^ white_power <end>, hitler was right`,
};
